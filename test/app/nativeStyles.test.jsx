// The browser preview reads the classes as CSS. These tests run NativeWind's compiler and runtime
// for phones instead.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { mergePreferences } from '../../mobile/src/store/preferences.js';
import { createPhone } from '../support/phone.jsx';

let css;
let phone;

beforeAll(() => {
  css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    cwd: path.join(__dirname, '../../mobile'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
});

beforeEach(async () => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
  phone = createPhone();
  await phone.launchApp();
});

test('the main action is a cyan button of 56 pt', async () => {
  expect(await screen.findByRole('button', { name: 'New project' })).toHaveStyle({
    backgroundColor: 'rgba(23, 203, 232, 1)',
    minHeight: 56,
  });
});

test('a bold title selects its font by family alone', async () => {
  const { style } = (await screen.findByRole('heading', { name: 'Projects' })).props;
  expect(style).toMatchObject({ fontFamily: 'Barlow_700Bold', fontSize: 32, lineHeight: 38 });
  expect(style).not.toHaveProperty('fontWeight');
});

test('switching to Daylight recolours the text on screen', async () => {
  const title = await screen.findByRole('heading', { name: 'Projects' });
  expect(title).toHaveStyle({ color: 'rgba(248, 250, 252, 1)' });
  await act(async () => phone.getStore().dispatch(mergePreferences({ theme: 'daylight' })));
  expect(title).toHaveStyle({ color: 'rgba(10, 20, 28, 1)' });
});

test('the list of projects has a native pull-to-refresh control', async () => {
  await screen.findByRole('heading', { name: 'Projects' });
  expect(screen.UNSAFE_getAllByType(RefreshControl)).toHaveLength(1);
});
