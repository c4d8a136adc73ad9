import { screen } from '@testing-library/react-native';
import {
  completeSignIn,
  enterCode,
  launchGuest,
  openSettings,
  requestCode,
} from '../support/accountFlows.js';
import { createEmail } from '../support/createEmail.js';
import { startTestServer } from '../support/testServer.js';
import { enterText, pressButton } from '../support/userFlows.js';

let server;
let phone;
let email;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

beforeEach(async () => {
  email = createEmail();
  phone = await launchGuest(server);
  await openSettings(phone);
});

const findSuccessMessage = () => screen.findByText(`Signed in as ${email}`);

function backdateCodes(ageSec) {
  return server.runQuery(
    `UPDATE "signInCodes" SET "createdAt" = now() - make_interval(secs => $2) WHERE email = $1`,
    [email, ageSec],
  );
}

describe('the form', () => {
  let clockSpy;

  beforeEach(() => pressButton('Sign in'));
  afterEach(() => clockSpy?.mockRestore());

  test('an address pasted with its name gets the code', async () => {
    await enterCode(await requestCode(server, email, `Anna Berg <${email.toUpperCase()}> `));

    expect(await findSuccessMessage()).toBeOnTheScreen();
  });

  test('an incomplete address is explained', async () => {
    await enterText('E-mail address', 'anna@firm');
    await pressButton('Send code');

    expect(await screen.findByText('Enter an address like name@firm.com.')).toBeOnTheScreen();
  });

  test.each([
    [451, /The e-mail could not be sent/],
    [550, /did not accept this address/],
  ])('the SMTP reply %i shows its cause', async (responseCode, expectedText) => {
    await server.setSmtpReply(email, responseCode);

    await enterText('E-mail address', email);
    await pressButton('Send code');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("the mail's pasted subject signs in", async () => {
    await enterCode(`${await requestCode(server, email)} is your Chalkline code`);

    expect(await findSuccessMessage()).toBeOnTheScreen();
  });

  test('a wrong code empties the boxes', async () => {
    const code = await requestCode(server, email);

    await enterCode(code === '000000' ? '111111' : '000000');

    await screen.findByText(/That code is not right/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('an expired code asks for a new one', async () => {
    const code = await requestCode(server, email);
    await backdateCodes(11 * 60);

    await enterCode(code);

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  });

  test('a code entered offline can be confirmed without typing it again', async () => {
    const code = await requestCode(server, email);
    await screen.findByText('Check your inbox');
    phone.setOnline(false);
    await enterCode(code);
    await screen.findByText(/The server cannot be reached/);

    phone.setOnline(true);
    await pressButton('Confirm code');

    expect(await findSuccessMessage()).toBeOnTheScreen();
  });

  test('a new code can be sent once the countdown has ended', async () => {
    await requestCode(server, email);
    await screen.findByText(/^New code in \d+ s$/);
    await backdateCodes(31);
    const getRealTime = Date.now;
    clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 31_000);

    await pressButton('Send a new code');
    await screen.findByText(/A new code is on its way/);
    await enterCode((await server.waitForMail({ to: email })).code);

    expect(await findSuccessMessage()).toBeOnTheScreen();
  });

  test('submitting the same address again leaves the first code usable', async () => {
    const code = await requestCode(server, email);
    await pressButton('Change address');

    await pressButton('Send code');
    await enterCode(code);

    expect(await findSuccessMessage()).toBeOnTheScreen();
  });
});

describe('afterwards', () => {
  test('the guest is back where they were', async () => {
    await pressButton('Sign in');
    await completeSignIn(server, email);

    expect(phone.getRoute().name).toBe('Settings');
  });

  test('the guest continues to the screen that they asked for', async () => {
    await pressButton(/^Credit/);
    await completeSignIn(server, email);

    expect(phone.getRoute().name).toBe('Credit');
  });

  test('a gated screen shows its content', async () => {
    await phone.navigateToScreen('Credit');
    await screen.findByText('Sign in to continue');

    await pressButton('Sign in');
    await completeSignIn(server, email);

    expect(await screen.findByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  });
});
