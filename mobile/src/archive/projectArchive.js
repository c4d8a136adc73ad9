import { createFileName } from '@chalkline/domain/fileNames';
import { getHandoverLabels } from '@chalkline/domain/handover/labels';
import { formatMinutesName, getMeetingDate } from '@chalkline/domain/pdf/titles';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { assertNotAborted } from '../core/assertions.js';
import { loadArchiveRecords } from '../db/projectArchive.js';
import { writeCsv } from '../spreadsheets/writeTable.js';
import { createPathGenerator, fetchStoredFile, listStoredFiles } from './archiveFiles.js';
import { buildArchiveTables } from './archiveTables.js';
import { formatChecksums, formatReadme, formatTranscript } from './archiveTexts.js';
import { createZipWriter } from './zipWriter.js';

// Both steps call `onProgress({ step, fileIndex, fileCount })`, and stop when `signal` aborts.

/** Brings the records and files of `projectId` onto the phone, and lists the `missingFiles`. */
export async function collectArchive(context, { projectId, today, onProgress, signal }) {
  const [syncResult] = await Promise.allSettled([context.sync.syncNow()]);
  const records = await loadArchiveRecords(context.database, projectId);
  const listedFiles = listStoredFiles(records);
  const createPath = createPathGenerator();
  const storedFiles = [];
  for (const [fileIndex, listedFile] of listedFiles.entries()) {
    assertNotAborted(signal);
    onProgress({ step: 'fetching', fileIndex, fileCount: listedFiles.length });
    const file = await fetchStoredFile(context, listedFile);
    storedFiles.push({ ...file, path: createPath(file.directory, file.nameParts, file.extension) });
  }
  const { name, language } = records.project;
  return {
    fileName: createFileName([name, getHandoverLabels(language).archive, today], 'zip'),
    records,
    storedFiles,
    missingFiles: storedFiles.filter(({ errorCode }) => errorCode),
    isSynced: syncResult.status === 'fulfilled',
    today,
  };
}

async function addTexts({ database }, zipWriter, archive) {
  const { records, storedFiles, today } = archive;
  const { language } = records.project;
  const { fileNames } = getHandoverLabels(language);
  const addText = (path, text) => zipWriter.addBytes(path, utf8ToBytes(text));
  await addText(`${fileNames.readme}.txt`, formatReadme(records, archive));
  await addText('SHA256SUMS', formatChecksums(storedFiles));

  const pathsByKey = new Map(storedFiles.map(({ key, path }) => [key, path]));
  for (const table of buildArchiveTables(records, { pathsByKey, today })) {
    await zipWriter.addBytes(`${table.name}.csv`, writeCsv(table, language));
  }

  const createPath = createPathGenerator();
  for (const minutes of records.allMinutes) {
    const transcript = await formatTranscript(database, minutes);
    const nameParts = [getMeetingDate(minutes), formatMinutesName(minutes)];
    if (transcript) await addText(createPath(fileNames.transcripts, nameParts, 'txt'), transcript);
  }
}

/** Writes the result of `collectArchive` as a ZIP file. A failure leaves no file at `path`. */
export async function writeArchive(context, { archive, path, onProgress, signal }) {
  const { files } = context.device;
  const zipWriter = createZipWriter(files, path);
  const localFiles = archive.storedFiles.filter(({ errorCode }) => !errorCode);
  try {
    await addTexts(context, zipWriter, archive);
    for (const [fileIndex, file] of localFiles.entries()) {
      assertNotAborted(signal);
      onProgress({ step: 'packing', fileIndex, fileCount: localFiles.length });
      await zipWriter.addFile(file.path, file.localPath);
    }
    await zipWriter.finishArchive();
    assertNotAborted(signal);
  } catch (error) {
    await files.removeFile(path);
    throw error;
  }
}
