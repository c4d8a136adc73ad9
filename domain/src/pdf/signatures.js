import { splitIntoChunks } from '../collections.js';
import { convertToLocalDateTime } from '../localDateTime.js';
import { getMinutesType } from '../minutesTypes.js';
import { SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX } from '../signatures.js';
import { joinParts } from '../text.js';
import { html } from './html.js';

const SIGNATURES_PER_ROW = 2;

export const SIGNATURE_STYLES = `
.signatures { display: flex; justify-content: space-between; padding-top: 12pt }
.signatures figure { width: 47% }
.signature-area { display: flex; align-items: flex-end; height: 78pt; border-bottom: 0.75pt solid var(--ink) }
.signature-area svg { height: 75pt; width: 125pt; fill: none; stroke: var(--ink) }
.signature-area p { padding-bottom: 4.5pt }
`;

function renderStrokes(pathData) {
  return html`<svg viewBox="${SIGNATURE_VIEW_BOX}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${pathData}" stroke-width="${SIGNATURE_STROKE_WIDTH}" />
  </svg>`;
}

function renderFigure({ content, name, caption }) {
  return html`<figure>
    <div class="signature-area">${content}</div>
    <figcaption>${name && html`<strong>${name}</strong><br />`} ${caption}</figcaption>
  </figure>`;
}

function renderSignature({ name, capacity, pathData, signedAt }, timeZone, labels) {
  const [date, time] = convertToLocalDateTime(signedAt, timeZone).split('T');
  return renderFigure({
    content: pathData ? renderStrokes(pathData) : html`<p>${labels.declinedToSign}</p>`,
    name,
    caption: joinParts(capacity, `${labels.formatShortDate(date)}, ${time}`),
  });
}

function renderEmptyLines({ type, language }) {
  const { capacities, signatureLineCount } = getMinutesType(type);
  return capacities
    .slice(0, signatureLineCount)
    .map((capacity) => renderFigure({ caption: capacity[language] }));
}

/** Renders the signatures of `snapshot`, which never stand on a page without some of its text. */
export function renderSignatures(snapshot, labels) {
  const { signatures = [], timeZone } = snapshot;
  const figures =
    signatures.length > 0
      ? signatures.map((signature) => renderSignature(signature, timeZone, labels))
      : renderEmptyLines(snapshot);
  return splitIntoChunks(figures, SIGNATURES_PER_ROW).map(
    (row) => html`<div class="signatures indented keep keep-with-previous">${row}</div>`,
  );
}
