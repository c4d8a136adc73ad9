import { joinParts } from '../text.js';
import { renderLines, renderRow } from './blocks.js';
import { html } from './html.js';

export function formatNextMeeting({ nextMeetingDate, nextMeetingTime }, labels) {
  if (!nextMeetingDate) return null;
  return nextMeetingTime
    ? labels.formatWeekdayDateTime(`${nextMeetingDate}T${nextMeetingTime}`)
    : labels.formatWeekdayDate(nextMeetingDate);
}

function renderNextMeeting(snapshot, labels) {
  const text = formatNextMeeting(snapshot, labels);
  return text && renderRow(labels.nextMeeting, html`<strong>${text}</strong>`, 'spaced');
}

function renderAnnexList(scans, labels) {
  if (scans.length === 0) return null;
  const lines = scans.map(({ caption }, index) =>
    joinParts(labels.formatAnnexNumber(index + 1), caption),
  );
  return renderRow(labels.annexes, renderLines(lines.join('\n')), 'spaced');
}

function renderApproval({ approvalText, objectionDeadline, authorLine }, labels) {
  const deadlineText =
    objectionDeadline && labels.formatObjectionDeadline(labels.formatDate(objectionDeadline));
  return [[approvalText, deadlineText].join('\n').trim(), authorLine]
    .filter(Boolean)
    .map((text) => html`<p class="indented">${renderLines(text)}</p>`);
}

/** Renders the end of the text, which always shares its page with the lines before it. */
export function renderClosing(snapshot, scans, labels) {
  const blocks = [
    renderAnnexList(scans, labels),
    renderNextMeeting(snapshot, labels),
    ...renderApproval(snapshot, labels),
  ].filter(Boolean);
  return blocks.length > 0 && html`<div class="closing keep keep-with-previous">${blocks}</div>`;
}
