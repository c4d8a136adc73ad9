import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { createPhone } from './phone.jsx';
import { createQuadrantPicture, readPixels } from './pictureFixtures.js';
import { pressButton, seedMinutes, seedProject } from './userFlows.js';

/** Launches a new phone, and opens empty minutes in the editor. */
export async function openEmptyMinutes(phoneOptions) {
  const phone = createPhone(phoneOptions);
  await phone.launchApp();
  const projectId = await seedProject(phone);
  const minutesId = await seedMinutes(phone, { projectId });
  await phone.navigateToScreen('MinutesEditor', { minutesId });
  return { phone, projectId, minutesId };
}

/** Makes the sharp `pipeline` part of the next pick, and returns its file's path. */
export async function queuePicture(phone, pipeline = createQuadrantPicture(), extension = 'jpg') {
  const filePath = path.join(phone.native.rootDirectory, `${randomUUID()}.${extension}`);
  await pipeline.toFile(filePath);
  phone.native.pickerPaths.push(filePath);
  return filePath;
}

export async function chooseSource(label) {
  await pressButton('Add photo or scan');
  await pressButton(label);
}

/** Picks the queued files in the editor, and returns the first attachment once its tile shows. */
export async function addQueuedPictures(phone, sourceLabel = 'Choose from library') {
  await chooseSource(sourceLabel);
  await screen.findByRole('button', { name: /^Photo 1\b/ });
  await screen.findByRole('button', { name: 'Add photo or scan', busy: false });
  return (await phone.listRecords('attachment'))[0];
}

export async function readStoredFile(phone, key) {
  const { device, sync } = await phone.getContext();
  return Buffer.from(await device.files.readBytes(await sync.ensureLocalFile(key)));
}

/** Decodes the displayed file without applying any orientation tag. */
export async function readDisplayedPixels(phone, attachmentId) {
  const { displayKey } = await phone.getRecord('attachment', attachmentId);
  return readPixels(sharp(await readStoredFile(phone, displayKey)));
}
