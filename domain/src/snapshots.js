import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringifySorted from 'fast-json-stable-stringify';
import { convertToLocalDate } from './localDateTime.js';

const UNNAMED_SPEAKER_PATTERN = /\b(?:Speaker|Sprecher) \d+\b/g;

/** Returns what the minutes say, without their design, their signatures and the data of their issue. */
function getWording({ formatVersion, design, signatures, issue, objectionDeadline, ...wording }) {
  return wording;
}

// The keys are sorted, because the server's database reorders them.
export function computeContentSha256(snapshot) {
  return bytesToHex(sha256(utf8ToBytes(stringifySorted(getWording(snapshot)))));
}

/**
 * Returns the issue that `snapshot` gets at the timestamp `now`. `versions` are the earlier
 * ones, oldest first. Unchanged wording keeps the number and date of the latest issue.
 */
export function getIssue(snapshot, versions, now) {
  const contentSha256 = computeContentSha256(snapshot);
  const latestRevision = Math.max(0, ...versions.map(({ revision }) => revision));
  const latestVersions = versions.filter(({ revision }) => revision === latestRevision);
  const isUnchanged =
    versions.length > 0 &&
    latestVersions.every((version) => version.contentSha256 === contentSha256);

  function describeIssue(revision) {
    const issuedAt = versions.find((version) => version.revision === revision)?.sentAt ?? now;
    const issuedOn = convertToLocalDate(issuedAt, snapshot.timeZone);
    return { revision, issuedOn };
  }

  const revision = isUnchanged ? latestRevision : latestRevision + 1;
  return {
    ...describeIssue(revision),
    replaces: revision > 1 ? describeIssue(revision - 1) : null,
  };
}

function listTexts(value) {
  if (typeof value === 'string') return [value];
  return Object.values(value ?? {}).flatMap(listTexts);
}

/** Lists the labels such as "Speaker 2" that `snapshot` would print in place of a name. */
export function listUnnamedSpeakers(snapshot) {
  const text = listTexts(getWording(snapshot)).join('\n');
  return [...new Set(text.match(UNNAMED_SPEAKER_PATTERN))].sort();
}
