import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFloatingShadow } from '../theme/useFloatingShadow.js';
import { useTheme } from '../theme/useTheme.js';
import { Button } from './Button.jsx';
import { MessageHost } from './messages/MessageHost.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';
import { BottomBarHeightContext, ScreenInsetsContext, useScrollProps } from './screenInsets.js';

const OVERLAY_STYLE = { position: 'absolute', left: 0, right: 0, bottom: 0 };

const FADE_STYLE = { height: 8 };
// The header's fade lies over the padding at the top of the body.
const HEADER_FADE_STYLE = { ...FADE_STYLE, marginBottom: -FADE_STYLE.height, zIndex: 1 };

function ScreenBody({ layout, scrollRef, onScroll, children }) {
  const scrollProps = useScrollProps();
  if (layout === 'list') return <View className="flex-1">{children}</View>;
  if (layout === 'fixed') {
    return (
      <View className="flex-1" style={scrollProps.contentContainerStyle}>
        {children}
      </View>
    );
  }
  return (
    <KeyboardAwareScrollView ref={scrollRef} onScroll={onScroll} {...scrollProps}>
      {children}
    </KeyboardAwareScrollView>
  );
}

/**
 * The frame of every screen. `layout` is "scroll", "fixed", or "list" for a child that scrolls and
 * pads itself. `footer` and `floatingAction` (the props of a Button) stay above the keyboard.
 */
export function Screen({
  title,
  subtitle,
  headerActions,
  hasHeader = true,
  layout = 'scroll',
  scrollRef,
  onScroll,
  footer,
  floatingAction,
  children,
}) {
  const { background } = useTheme().colors;
  const transparent = `${background}00`;
  const shadow = useFloatingShadow();
  const safeArea = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomInset = safeArea.bottom + useContext(BottomBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const screenInsets = useMemo(() => ({ bottomInset, footerHeight }), [bottomInset, footerHeight]);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: safeArea.top, paddingLeft: safeArea.left, paddingRight: safeArea.right }}
    >
      <View className="w-full max-w-content flex-1 self-center">
        {hasHeader && <ScreenHeader title={title} subtitle={subtitle} actions={headerActions} />}
        <LinearGradient
          pointerEvents="none"
          colors={[background, transparent]}
          style={HEADER_FADE_STYLE}
        />
        <ScreenInsetsContext value={screenInsets}>
          <ScreenBody layout={layout} scrollRef={scrollRef} onScroll={onScroll}>
            {children}
          </ScreenBody>
        </ScreenInsetsContext>
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          pointerEvents="box-none"
          style={OVERLAY_STYLE}
        >
          {isFocused && <MessageHost />}
          <View
            pointerEvents="box-none"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {floatingAction && (
              <Button isPill style={shadow} className="mx-4 mb-3 self-end" {...floatingAction} />
            )}
            {footer && (
              <>
                <LinearGradient
                  pointerEvents="none"
                  colors={[transparent, background]}
                  style={FADE_STYLE}
                />
                <View className="gap-2 bg-background px-4 pb-3 pt-2">{footer}</View>
              </>
            )}
          </View>
          <LinearGradient
            pointerEvents="none"
            colors={[footer ? background : transparent, background]}
            locations={[0, 0.2]}
            style={{ height: bottomInset }}
          />
        </KeyboardStickyView>
      </View>
    </View>
  );
}
