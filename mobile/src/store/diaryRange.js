import { listMissingDays } from '@chalkline/domain/diaryDays';
import { createFileName } from '@chalkline/domain/fileNames';
import { listRangeTitleParts, renderDiaryRange } from '@chalkline/domain/pdf/diaryRange';
import { joinParts } from '@chalkline/domain/text';
import { listDiaries } from '../db/diaries.js';
import { getRecord } from '../db/records.js';
import { buildSnapshot } from '../db/snapshot.js';
import { createVersion } from './createVersion.js';
import { countMissingPictures, loadPictures } from './documentPictures.js';
import { renderDocument } from './documents.js';

/** Returns one PDF of the diaries from `fromDate` to `toDate`, or null if there are none. */
export async function renderDiaryPdf(context, { projectId, ...period }) {
  const { database, device } = context;
  const diaries = await listDiaries(database, projectId);
  const selectedDiaries = diaries.filter(
    ({ date }) => date >= period.fromDate && date <= period.toDate,
  );
  if (selectedDiaries.length === 0) return null;

  const project = await getRecord(database, 'project', projectId);
  const snapshots = await Promise.all(selectedDiaries.map(({ id }) => buildSnapshot(database, id)));
  const missingDates = listMissingDays(
    diaries.map(({ date }) => date),
    period,
  );
  const range = { ...period, project, snapshots, missingDates };
  const pictures = await loadPictures(
    context,
    snapshots.flatMap(({ attachments }) => attachments),
  );
  const titleParts = listRangeTitleParts(range);
  return {
    bytes: await renderDocument(context, {
      bodyHtml: renderDiaryRange(range, pictures),
      title: joinParts(...titleParts),
      language: project.language,
    }),
    snapshots,
    pdfKey: device.random.createUuid(),
    fileName: createFileName(titleParts, 'pdf'),
    missingDayCount: missingDates.length,
    unfinishedCount: selectedDiaries.filter(({ status }) => status !== 'ready').length,
    unconfirmedDates: selectedDiaries
      .filter(({ hasProposals }) => hasProposals)
      .map(({ date }) => date),
    missingPictureCount: countMissingPictures(pictures),
  };
}

/** Gives each diary in `rendered` a version that holds the shared PDF. */
export async function createDiaryVersions(context, rendered) {
  for (const snapshot of rendered.snapshots) {
    await createVersion(context, { rendered: { ...rendered, snapshot }, kind: 'shared' });
  }
}
