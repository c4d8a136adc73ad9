import { sendSignInCode } from '@chalkline/backend/services/signInCodes';
import { createNodeDevice } from '../../test/support/nodeDevice.js';
import { createNodePrinter } from '../../test/support/nodePrinter.js';
import { createNodeSession } from '../../test/support/nodeSession.js';
import { closePrintBrowser } from '../printPdf.js';
import { SAMPLE_EMAIL } from './project.js';

/** The code is not mailed, so that the inbox holds no used code for a developer to try. */
async function createSignInCode(serverContext) {
  const mails = [];
  const mailer = { sendMail: async (mail) => mails.push(mail) };
  await sendSignInCode(
    { ...serverContext, mailer },
    { email: SAMPLE_EMAIL, language: 'en', ip: '127.0.0.1' },
  );
  return mails[0].text.match(/\d{6}/)[0];
}

/** Runs `callback(phone)` with the app's data layer on Node, signed in as the sample member. */
export async function withSamplePhone({ serverContext, serverUrl }, callback) {
  const device = { ...createNodeDevice(), printer: createNodePrinter() };
  const session = createNodeSession(device, serverUrl);
  try {
    await session.startSession();
    await session.signIn({ email: SAMPLE_EMAIL, code: await createSignInCode(serverContext) });
    return await callback({ ...(await session.getAccountContext()), device });
  } finally {
    await session.stopSession();
    await closePrintBrowser();
    device.dispose();
  }
}
