import { convertToLocalDateTime } from '../localDateTime.js';
import { joinParts } from '../text.js';
import {
  renderCover,
  renderFacts,
  renderHeading,
  renderLines,
  renderParagraphs,
  renderRow,
} from './blocks.js';
import { html } from './html.js';
import { formatIssueNotice, formatMinutesName } from './titles.js';

function renderAttendee({ name, firm, role }, label) {
  const columns = html`<div class="columns">
    <span>${name}</span> <span>${firm}</span> <span class="muted">${role}</span>
  </div>`;
  return renderRow(label, columns, label && 'spaced');
}

function renderAttendees(attendees, labels) {
  if (attendees.length === 0) return null;
  const groups = Object.entries(labels.presences).map(([presence, label]) =>
    attendees
      .filter((attendee) => attendee.presence === presence)
      .map((attendee, index) => renderAttendee(attendee, index === 0 ? label : '')),
  );
  return [renderHeading(labels.distribution), groups];
}

function renderObjections({ objections, language }, labels) {
  if (objections.length === 0) return null;
  const blocks = objections.map(({ minutes, raisedBy, raisedOn, point, text, outcome }) => {
    const subject = joinParts(formatMinutesName({ ...minutes, language }), point);
    const summary = html`<strong>${raisedBy}</strong> · ${subject}`;
    return [
      renderRow(labels.formatShortDate(raisedOn), summary, 'spaced keep-with-next'),
      renderParagraphs(text),
      renderRow(labels.outcome, renderLines(outcome || labels.pendingOutcome), 'decision spaced'),
    ];
  });
  return [renderHeading(labels.objections), blocks];
}

/** Renders what precedes the agenda: the cover, the attendees and the reported objections. */
export function renderFrontMatter(snapshot, labels) {
  const heldAt = convertToLocalDateTime(snapshot.heldAt, snapshot.timeZone);
  return [
    renderCover({
      title: snapshot.coverTitle,
      subtitles: [formatMinutesName(snapshot), snapshot.title],
      notice: formatIssueNotice(snapshot),
    }),
    renderFacts([
      [labels.project, snapshot.projectName],
      [labels.client, snapshot.clientName],
      [labels.date, labels.formatWeekdayDateTime(heldAt)],
      [labels.place, snapshot.place],
    ]),
    renderAttendees(snapshot.attendees, labels),
    renderObjections(snapshot, labels),
  ];
}
