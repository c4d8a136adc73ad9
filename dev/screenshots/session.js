import { createInboxClient } from '../automation/inbox.js';
import { createUser } from '../automation/user.js';
import { openPreview } from '../openPreview.js';
import { createScreenCapture, FLOW_VARIANT } from './captureScreen.js';
import { createStateCaptures } from './captureStates.js';
import { disableReactTracing, installReadInterceptor } from './pageScripts.js';
import { applyVariant, installStyles } from './variants.js';

/** Opens a fresh install of the app, and returns what a flow needs. */
export async function openSession({ previewUrl, inboxUrl, previewOptions, ...captureOptions }) {
  const preview = await openPreview(previewUrl, {
    ...previewOptions,
    preferences: { theme: 'system', language: 'system' },
    initScripts: [disableReactTracing, installReadInterceptor],
  });
  const { page } = preview;
  await installStyles(page);
  await applyVariant(page, FLOW_VARIANT);
  const user = createUser(page, createInboxClient(inboxUrl));
  const captureScreen = await createScreenCapture({ page, ...captureOptions });
  return { ...preview, user, captureScreen, ...createStateCaptures({ page, user, captureScreen }) };
}
