import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Wordmark } from '../../components/Wordmark.jsx';
import { useUpdatePreferencesMutation } from '../../store/preferences.js';
import { TOUR_STEPS, TourCard } from './TourCard.jsx';

function PageDots({ pageIndex }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('tour.progress', { step: pageIndex + 1, stepCount: TOUR_STEPS.length })}
      className="flex-row justify-center gap-2 pb-3"
    >
      {TOUR_STEPS.map((step, index) => (
        <View
          key={step}
          className={clsx(
            'h-2 rounded-full',
            index === pageIndex ? 'w-7 bg-accent-text' : 'w-2 bg-outline',
          )}
        />
      ))}
    </View>
  );
}

export function TourScreen({ navigation }) {
  const { t } = useTranslation();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const pagerRef = useRef(null);
  // The page that Next is scrolling to, until the pager reaches it or the user drags.
  const targetIndexRef = useRef(null);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  const contentWidthRef = useRef(pageWidth * TOUR_STEPS.length);
  const isLastPage = pageIndex === TOUR_STEPS.length - 1;

  function showPage(index) {
    targetIndexRef.current = index;
    setPageIndex(index);
    pagerRef.current?.scrollTo({ x: index * pageWidth });
  }

  function clearTargetIndex() {
    targetIndexRef.current = null;
  }

  function handleContentSizeChange(contentWidth) {
    contentWidthRef.current = contentWidth;
    pagerRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false });
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    // Rotating a tablet moves the offset before the pages have their new width.
    const widthDifference = layoutMeasurement.width - contentWidthRef.current / TOUR_STEPS.length;
    if (Math.abs(widthDifference) > 1) return;
    const nearestIndex = Math.round(contentOffset.x / pageWidth);
    if (targetIndexRef.current !== null && nearestIndex !== targetIndexRef.current) return;
    clearTargetIndex();
    setPageIndex(nearestIndex);
  }

  function finishTour() {
    if (navigation.canGoBack()) navigation.goBack();
    else updatePreferences({ hasSeenTour: true });
  }

  const footer = (
    <>
      <PageDots pageIndex={pageIndex} />
      <Button
        label={t(isLastPage ? 'tour.finish' : 'tour.next')}
        onPress={isLastPage ? finishTour : () => showPage(pageIndex + 1)}
      />
    </>
  );

  return (
    <Screen hasHeader={false} layout="fixed" footer={footer}>
      <View className="flex-row flex-wrap items-center justify-between">
        <Wordmark />
        <Button
          label={t('tour.skip')}
          variant="plain"
          size="small"
          className="-mr-3"
          onPress={finishTour}
        />
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onScrollBeginDrag={clearTargetIndex}
        onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={handleContentSizeChange}
        className="-m-4 flex-1"
      >
        {TOUR_STEPS.map((step, index) => (
          <View
            key={step}
            aria-hidden={index !== pageIndex}
            className="h-full"
            style={{ width: pageWidth }}
          >
            <TourCard step={step} />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
