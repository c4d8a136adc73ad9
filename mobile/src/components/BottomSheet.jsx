import { useEffect, useRef } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope } from '../theme/ThemeScope.jsx';
import { SheetPanel } from './SheetPanel.jsx';

/**
 * `onClose` requests closing, and `onClosed` reports that the sheet is gone. iOS cannot present
 * another sheet or a system picker in between.
 */
export function BottomSheet({ isOpen, ...panelProps }) {
  // The sheet keeps its last content while it fades out, even if the owner has reset its state.
  const lastOpenPropsRef = useRef(panelProps);
  useEffect(() => {
    if (isOpen) lastOpenPropsRef.current = panelProps;
  });

  return (
    <Modal
      visible={isOpen}
      onRequestClose={panelProps.onClose}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <SheetPanel
            {...(isOpen ? panelProps : lastOpenPropsRef.current)}
            isClosing={!isOpen}
            onClosed={panelProps.onClosed}
          />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
