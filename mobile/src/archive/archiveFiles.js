import { createFileName } from '@chalkline/domain/fileNames';
import { getHandoverLabels } from '@chalkline/domain/handover/labels';
import { getLabels } from '@chalkline/domain/pdf/labels';
import { formatMinutesName, getMeetingDate } from '@chalkline/domain/pdf/titles';

const SIGNATURE_BYTE_COUNT = 12;
const PICTURE_SIGNATURES = {
  png: /^.PNG/,
  webp: /WEBP$/,
  avif: /ftypavif$/,
  heic: /ftyp....$/,
  gif: /^GIF/,
  tif: /^(II|MM)/,
};
const MAX_CAPTION_LENGTH = 60;

/** Returns a function that makes paths in the archive, and numbers a path that would repeat. */
export function createPathGenerator() {
  const useCounts = new Map();
  return function createPath(directory, nameParts, extension) {
    const path = `${directory}/${createFileName(nameParts, extension)}`;
    const useCount = (useCounts.get(path.toLowerCase()) ?? 0) + 1;
    useCounts.set(path.toLowerCase(), useCount);
    return useCount === 1 ? path : path.replace(/\.\w+$/, ` (${useCount})$&`);
  };
}

async function detectPictureExtension(files, localPath) {
  const bytes = await files.readBytes(localPath, { offset: 0, length: SIGNATURE_BYTE_COUNT });
  const signature = String.fromCharCode(...bytes);
  return Object.keys(PICTURE_SIGNATURES).find((name) => PICTURE_SIGNATURES[name].test(signature));
}

/** Returns `{ localPath }`, or the `{ errorCode }` of a file that cannot be had now. */
async function fetchFile({ sync }, key) {
  try {
    return { localPath: await sync.ensureLocalFile(key) };
  } catch (error) {
    if (error.name !== 'AppError' || error.code === 'DEVICE_STORAGE_FULL') throw error;
    return { errorCode: error.code };
  }
}

async function fetchPdf(context, { pdfKey, pdfSha256 }) {
  const file = await fetchFile(context, pdfKey);
  if (file.errorCode) return file;
  const { files, hashing } = context.device;
  const isIntact =
    (await hashing.computeSha256(await files.readBytes(file.localPath))) === pdfSha256;
  return isIntact ? file : { errorCode: 'CHECKSUM_MISMATCH' };
}

/** Lists the PDFs and original pictures of `records`. Versions can share a PDF, which is listed once. */
export function listStoredFiles({ project: { language }, allMinutes, attachments }) {
  const { fileNames } = getHandoverLabels(language);
  const pdfs = allMinutes.flatMap((minutes) =>
    minutes.versions.map((version) => ({
      key: version.pdfKey,
      version,
      directory: fileNames.minutes,
      nameParts: [
        getMeetingDate(minutes),
        formatMinutesName(minutes),
        getLabels(minutes.language).formatIssue(version.revision),
      ],
    })),
  );
  const pictures = attachments.map(({ storageKey, caption }, index) => ({
    key: storageKey,
    directory: fileNames.photos,
    nameParts: [
      String(index + 1).padStart(4, '0'),
      [...(caption ?? '')].slice(0, MAX_CAPTION_LENGTH).join(''),
    ],
  }));
  return [...new Map([...pdfs, ...pictures].map((file) => [file.key, file])).values()];
}

/** Downloads a file of `listStoredFiles` if needed. Adds `extension`, and `localPath` or `errorCode`. */
export async function fetchStoredFile(context, file) {
  if (file.version)
    return { ...file, ...(await fetchPdf(context, file.version)), extension: 'pdf' };
  const { localPath, errorCode } = await fetchFile(context, file.key);
  const extension = localPath && (await detectPictureExtension(context.device.files, localPath));
  return { ...file, localPath, errorCode, extension: extension ?? 'jpg' };
}
