import { fireEvent, screen, within } from '@testing-library/react-native';
import { openRecorderAndStart } from './recordingSupport.js';

test('in Expo Go, the warning to keep the app open names Expo Go', async () => {
  await openRecorderAndStart({ isExpoGo: true });

  expect(screen.getByText(/^In Expo Go, recording pauses/)).toBeOnTheScreen();
});

test('the timer is shown above the controls once it has scrolled away', async () => {
  await openRecorderAndStart();
  const timer = screen.getByRole('timer');

  fireEvent(timer, 'layout', { nativeEvent: { layout: { y: 0, height: 400 } } });
  fireEvent.scroll(timer, { nativeEvent: { contentOffset: { y: 500 } } });

  const statusBar = screen.getByRole('button', { name: 'Recording. Back to the top' });
  expect(within(statusBar).getByRole('timer')).toBeOnTheScreen();
});
