import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { draftMinutes } from '../minutes/draftMinutes.js';
import { readMeetingFile } from '../minutes/readMeetingFile.js';
import { scoreDraft } from './scoreDraft.js';
import { scoreSections } from './sections/scoreSections.js';

export async function listMeetingFiles(path) {
  if ((await stat(path)).isFile()) return [path];
  const names = (await readdir(path)).filter((name) => name.endsWith('.json')).sort();
  if (names.length === 0) throw new Error(`path (${path}) holds no meeting file (*.json)`);
  return names.map((name) => join(path, name));
}

/** Drafts and scores one meeting file, or each in a directory. */
export async function evaluateMeetings(path) {
  const scores = [];
  for (const filePath of await listMeetingFiles(path)) {
    const { transcript, meeting, expected } = await readMeetingFile(filePath);
    if (!expected) throw new Error(`path (${filePath}) has no "expected" labels to score against`);
    const draft = await draftMinutes({ transcript, meeting });
    scores.push({
      name: basename(filePath, '.json'),
      language: meeting.language,
      ...scoreDraft(draft, expected),
      hasLineLabels: Object.keys(expected).some((name) => name !== 'sections'),
      sections: expected.sections && scoreSections(draft, expected.sections, meeting.type),
    });
  }
  return scores;
}
