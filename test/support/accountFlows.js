import { screen } from '@testing-library/react-native';
import { createPhone } from './phone.jsx';
import { enterText, pressButton, signIn, waitForRoute } from './userFlows.js';
import { createEmail } from './createEmail.js';

/** `options` are those of `createPhone`. */
export async function launchGuest(testServer, options) {
  const phone = createPhone({ serverUrl: testServer.url, ...options });
  await phone.launchApp();
  return phone;
}

export async function launchMember(testServer, options) {
  const email = createEmail();
  const phone = await launchGuest(testServer, options);
  await signIn(phone, testServer, email);
  return { phone, email };
}

/** Submits `typedText` on the open SignIn screen, and returns the code mailed to `email`. */
export async function requestCode(testServer, email, typedText = email) {
  await enterText('E-mail address', typedText);
  await pressButton('Send code');
  return (await testServer.waitForMail({ to: email })).code;
}

export const enterCode = (text) => enterText('6-digit code', text);

/** Completes the open SignIn screen. */
export async function completeSignIn(testServer, email) {
  await enterCode(await requestCode(testServer, email));
  await screen.findByText(`Signed in as ${email}`);
}

export async function openSettings(phone) {
  await phone.navigateToScreen('SettingsTab');
  await waitForRoute(phone, 'Settings');
}

/** Signs a member out who has no unsent work. */
export async function signOut(phone) {
  await openSettings(phone);
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
  await waitForRoute(phone, 'Welcome');
}
