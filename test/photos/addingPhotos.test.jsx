import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_PICTURE_BYTES } from '@chalkline/domain/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import sharp from 'sharp';
import {
  addQueuedPictures,
  chooseSource,
  openEmptyMinutes,
  queuePicture,
  readDisplayedPixels,
} from '../support/photoFlows.js';
import {
  createQuadrantPicture,
  getQuadrantColors,
  QUADRANT_COLORS,
} from '../support/pictureFixtures.js';
import { renderMinutesPdf } from '../support/renderMinutesPdf.js';
import { pressButton } from '../support/userFlows.js';

const HEIC_PATH = path.join(__dirname, '../fixtures/pictures/quadrants.heic');
const UNREADABLE_MESSAGE = 'This file is not a picture that can be opened. Choose another.';
const TOO_LARGE_MESSAGE = 'This picture is too large. Choose a smaller one.';

let phone;
let minutesId;

beforeEach(async () => {
  ({ phone, minutesId } = await openEmptyMinutes());
});

function queueFile(fileName, content) {
  const filePath = path.join(phone.native.rootDirectory, fileName);
  writeFileSync(filePath, content);
  phone.native.pickerPaths.push(filePath);
}

async function addAndReadQuadrants() {
  const { id } = await addQueuedPictures(phone);
  return getQuadrantColors(await readDisplayedPixels(phone, id));
}

describe('formats', () => {
  test.each([
    [1, ['red', 'green', 'blue', 'yellow']],
    [2, ['green', 'red', 'yellow', 'blue']],
    [3, ['yellow', 'blue', 'green', 'red']],
    [4, ['blue', 'yellow', 'red', 'green']],
    [5, ['red', 'blue', 'green', 'yellow']],
    [6, ['green', 'yellow', 'red', 'blue']],
    [7, ['yellow', 'green', 'blue', 'red']],
    [8, ['blue', 'red', 'yellow', 'green']],
  ])('a photo with EXIF orientation %i shows upright', async (orientation, colors) => {
    await queuePicture(phone, createQuadrantPicture({ colors }).withMetadata({ orientation }));

    expect(await addAndReadQuadrants()).toEqual(QUADRANT_COLORS);
  });

  test('a HEIC under a .jpg name is read by its content', async () => {
    queueFile('IMG_0001.jpg', readFileSync(HEIC_PATH));

    expect(await addAndReadQuadrants()).toEqual(QUADRANT_COLORS);
  });

  test('a CMYK JPEG keeps its colours', async () => {
    await queuePicture(phone, createQuadrantPicture().removeAlpha().toColourspace('cmyk'));

    expect(await addAndReadQuadrants()).toEqual(QUADRANT_COLORS);
  });

  test('the transparent part of a PNG shows white', async () => {
    await queuePicture(
      phone,
      createQuadrantPicture({ colors: ['red', 'none', 'blue', 'none'] }),
      'png',
    );

    expect(await addAndReadQuadrants()).toEqual(['red', 'white', 'blue', 'white']);
  });

  test('a large photo is displayed at 2048 pixels', async () => {
    await queuePicture(phone, createQuadrantPicture({ width: 3000, height: 4000 }));

    expect(await addQueuedPictures(phone)).toMatchObject({ width: 1536, height: 2048 });
  });
});

describe('refused files', () => {
  test.each([
    ['a text file', 'Delivery note 4711'],
    ['an empty file', ''],
  ])('%s under a .jpg name gets a clear message', async (description, content) => {
    queueFile('photo.jpg', content);

    await chooseSource('Choose from library');

    expect(await screen.findByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('a refused file is not kept on the phone', async () => {
    queueFile('photo.jpg', 'Delivery note 4711');

    await chooseSource('Choose from library');
    await screen.findByText(UNREADABLE_MESSAGE);

    expect(phone.listFiles().filter((filePath) => filePath.includes('/files/'))).toEqual([]);
  });

  test('a file past the size limit gets a clear message', async () => {
    appendFileSync(await queuePicture(phone), Buffer.alloc(MAX_PICTURE_BYTES));

    await chooseSource('Choose from library');

    expect(await screen.findByText(TOO_LARGE_MESSAGE)).toBeOnTheScreen();
  });

  test('a header past the pixel limit gets a clear message', async () => {
    const png = await createQuadrantPicture().png().toBuffer();
    const [widthOffset, heightOffset] = [16, 20];
    png.writeUInt32BE(20_000, widthOffset);
    png.writeUInt32BE(20_000, heightOffset);
    queueFile('plan.png', png);

    await chooseSource('Choose from library');

    expect(await screen.findByText(TOO_LARGE_MESSAGE)).toBeOnTheScreen();
  });

  test('the other files of the same pick are added', async () => {
    await queuePicture(phone);
    queueFile('photo.jpg', 'Delivery note 4711');
    await queuePicture(phone);

    await chooseSource('Choose from library');

    expect(await screen.findByText(/^1 of 3 files was not added/)).toBeOnTheScreen();
    expect(await phone.listRecords('attachment', { minutesId })).toHaveLength(2);
  });

  test('a full disk is named as the cause', async () => {
    await queuePicture(phone);
    phone.native.freeBytes = 0;

    await chooseSource('Take a photo');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  function changePermissions(permissions) {
    phone.lockScreen();
    Object.assign(phone.native.permissions, permissions);
    phone.unlockScreen();
  }

  test.each([
    ['camera', 'Take a photo'],
    ['library', 'Choose from library'],
  ])('a denied %s is hidden', async (source, label) => {
    await pressButton('Add photo or scan');
    await screen.findByText(label);

    changePermissions({ [source]: 'denied' });
    await screen.findByText('Open Settings');

    expect(screen.queryByText(label)).not.toBeOnTheScreen();
  });

  test('a camera that is denied at the prompt is hidden from then on', async () => {
    phone.native.permissionResponses.camera = 'denied';
    await chooseSource('Take a photo');
    await screen.findByText('Camera access is off.');

    await pressButton('Add photo or scan');
    await screen.findByText('Choose from library');

    expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen();
  });
});

// On iOS the camera runs inside the app's own process.
if (Platform.OS === 'android') {
  test('a photo survives Android killing the app behind the camera', async () => {
    await queuePicture(phone);
    const appKill = new Promise((resolve) => {
      phone.native.onPickerOpen = () => resolve(phone.forceQuit());
    });
    await chooseSource('Take a photo');
    await appKill;

    await phone.launchApp();

    expect(await screen.findByText(/Your photo was added/)).toBeOnTheScreen();
    expect(await phone.listRecords('attachment', { minutesId })).toHaveLength(1);
  });
}

describe('in the PDF', () => {
  const renderPdf = async () => (await renderMinutesPdf(await phone.getContext(), minutesId)).bytes;
  const countJpegs = (pdf) => Buffer.from(pdf).toString('latin1').split('/DCTDecode').length - 1;

  /** Coarse noise survives downscaling, and so compresses as badly as gravel or scaffolding. */
  async function createNoisePhoto() {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const texture = sharp({ create: { width: 400, height: 300, channels: 3, noise } });
    return sharp(await texture.png().toBuffer()).resize({ width: 2048, kernel: 'linear' });
  }

  test('a photo that has not uploaded is embedded', async () => {
    await queuePicture(phone);
    await addQueuedPictures(phone);

    expect(countJpegs(await renderPdf())).toBe(1);
  });

  // The PDF is made from the displayed files, which have 2048 pixels however large the original is.
  test('forty photos of the largest displayed size fit in a mail of 10 MB', async () => {
    for (let index = 0; index < 40; index += 1) {
      await queuePicture(phone, await createNoisePhoto());
    }
    await chooseSource('Choose from library');
    await waitFor(async () => expect(await phone.listRecords('attachment')).toHaveLength(40), {
      timeout: 200_000,
      interval: 1000,
    });

    const pdf = await renderPdf();

    expect(countJpegs(pdf)).toBe(40);
    expect(pdf.length).toBeLessThan(10 * 1024 * 1024);
  });
});
