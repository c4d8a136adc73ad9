import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createPhone } from '../support/phone.jsx';
import { pressButton, waitForRoute } from '../support/userFlows.js';

async function launchPhone(options) {
  const phone = createPhone(options);
  await phone.launchApp();
  return phone;
}

async function scrollToSecondCard({ pagerWidth }) {
  const nativeEvent = {
    contentOffset: { x: Dimensions.get('window').width, y: 0 },
    layoutMeasurement: { width: pagerWidth },
  };
  fireEvent.scroll(await screen.findByRole('heading'), { nativeEvent });
}

describe('the tour', () => {
  test('stays on the third card while the pager still passes the second', async () => {
    await launchPhone({ hasSeenTour: false });
    await pressButton('Next');
    await pressButton('Next');
    await scrollToSecondCard({ pagerWidth: Dimensions.get('window').width });

    expect(screen.getByRole('heading')).toHaveTextContent('Review the draft');
  });

  test('leads through four cards to Projects', async () => {
    await launchPhone({ hasSeenTour: false });
    for (const title of ['Start with a project', 'Record the meeting', 'Review the draft']) {
      expect(await screen.findByRole('heading')).toHaveTextContent(title);
      await pressButton('Next');
    }
    expect(screen.getByRole('heading')).toHaveTextContent('Export and send');
    await pressButton('Get started');
    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
  });

  test('follows a swipe', async () => {
    await launchPhone({ hasSeenTour: false });
    await scrollToSecondCard({ pagerWidth: Dimensions.get('window').width });
    expect(screen.getByRole('heading')).toHaveTextContent('Record the meeting');
  });

  test('ignores the scrolling that a rotation causes', async () => {
    await launchPhone({ hasSeenTour: false });
    await scrollToSecondCard({ pagerWidth: Dimensions.get('window').height });
    expect(screen.getByRole('heading')).toHaveTextContent('Start with a project');
  });

  test('does not return after it was skipped', async () => {
    const phone = await launchPhone({ hasSeenTour: false });
    await pressButton('Skip');
    await screen.findByText('Create your first project');
    await phone.launchApp();
    expect(phone.getRoute().name).toBe('Projects');
  });

  test('returns to the previous screen when it is opened again', async () => {
    const phone = await launchPhone();
    await phone.navigateToScreen('RecentlyDeleted');
    await phone.navigateToScreen('Tour');
    await pressButton('Skip');
    expect(phone.getRoute().name).toBe('RecentlyDeleted');
  });
});

test('a German phone gets the app in German', async () => {
  const phone = createPhone();
  phone.native.languageTag = 'de-AT';
  await phone.launchApp();
  expect(await screen.findByRole('tab', { name: 'Offene Punkte' })).toBeOnTheScreen();
});

test('a form hides the tab bar', async () => {
  const phone = await launchPhone();
  await screen.findByRole('tab', { name: 'Projects', selected: true });
  await pressButton('New project');
  await waitForRoute(phone, 'ProjectForm');
  expect(screen.queryAllByRole('tab')).toEqual([]);
});
