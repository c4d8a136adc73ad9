import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import palettes from '../../mobile/src/theme/palettes.json' with { type: 'json' };
import { spawnDevInstance } from '../automation/devInstance.js';
import { writeMicrophoneInput } from '../automation/microphoneInput.js';
import { PROJECT } from '../sample/project.js';
import { composeImage } from './composeImage.js';
import { signInAsSampleMember } from './flows/sampleProject.js';
import { openSession } from './session.js';

// Writes docs/images/ from the sample project.

const IMAGE_DIRECTORY = path.join(import.meta.dirname, '../../docs/images');
const ROUTE_NAMES = ['ProjectDetail', 'Recorder', 'MinutesEditor', 'OpenItems'];
const VARIANTS_BY_FILE_NAME = {
  'screens.png': { language: 'en', theme: 'dark', size: 'large' },
  'screens-daylight.png': { language: 'de', theme: 'daylight', size: 'large' },
};
const PHONE_CSS = `width: 412px; padding: 20px 0 12px; border: 8px solid #10151C;
  border-radius: 44px; outline: 1.5px solid #4A5668`;
const PAPER_CSS = 'width: 794px; border: 1px solid #C5D0DA';

async function captureMainScreens({ user, captureScreen }) {
  await user.getControl('Site meeting no. 7').waitFor();
  await captureScreen();
  await user.selectTab('Open items');
  await captureScreen();
  await user.selectTab('Projects');
  await user.pressButtons('Site meeting no. 7');
  await user.getControl('Next to check').waitFor();
  await captureScreen();
  await user.pressButtons('Back', 'New minutes', 'Site meeting');
  await user.startRecording();
  await user.getText(/^00:[2-5]\d$/).waitFor();
  await captureScreen();
}

async function saveSamplePdf({ page, user }) {
  await user.pressButtons('Site meeting no. 5', 'Versions', 'Open PDF');
  await user.getPdfPages().nth(1).waitFor();
  const dataUrls = await user
    .getPdfPages()
    .evaluateAll((canvases) => canvases.slice(0, 2).map((canvas) => canvas.toDataURL()));
  await composeImage({
    pictures: dataUrls.map((dataUrl) => Buffer.from(dataUrl.split(',')[1], 'base64')),
    pictureCss: PAPER_CSS,
    outputPath: path.join(IMAGE_DIRECTORY, 'sample-minutes.png'),
  });
  const [download] = await Promise.all([page.waitForEvent('download'), user.pressButtons('Share')]);
  await download.saveAs(path.join(IMAGE_DIRECTORY, 'sample-minutes.pdf'));
  await user.pressButtons('Back', 'Back', 'Back');
}

async function composeScreens(pictures, pictureDirectory) {
  for (const [imageName, variant] of Object.entries(VARIANTS_BY_FILE_NAME)) {
    const paths = ROUTE_NAMES.map((routeName) => {
      const { fileName } = pictures.find(
        (picture) => picture.routeName === routeName && picture.variant === variant,
      );
      return path.join(pictureDirectory, fileName);
    });
    await composeImage({
      pictures: await Promise.all(paths.map((picturePath) => readFile(picturePath))),
      pictureCss: `${PHONE_CSS}; background: ${palettes[variant.theme].background}`,
      outputPath: path.join(IMAGE_DIRECTORY, imageName),
    });
  }
}

await mkdir(IMAGE_DIRECTORY, { recursive: true });
const pictures = [];
const instance = await spawnDevInstance();
let session;
try {
  await instance.waitForSample();
  session = await openSession({
    previewUrl: instance.previewUrl,
    inboxUrl: instance.inboxUrl,
    previewOptions: {
      deviceScaleFactor: 1.5,
      microphonePath: await writeMicrophoneInput(instance.dataDirectory),
    },
    routeNames: ROUTE_NAMES,
    variants: Object.values(VARIANTS_BY_FILE_NAME),
    outputDirectory: instance.dataDirectory,
    onPicture: (picture) => pictures.push(picture),
  });
  await signInAsSampleMember(session.user);
  await session.user.pressButtons(PROJECT.name);
  await saveSamplePdf(session);
  await captureMainScreens(session);
  await composeScreens(pictures, instance.dataDirectory);
} finally {
  await session?.close();
  await instance.removeInstance();
}
