import { splitLines } from '../text.js';
import { html } from './html.js';

// A document's body is a flat list of these blocks, because pagination.js breaks pages only between
// the children of <body>, the rows of a table and the lines of a paragraph.

const LOGO_AREA = 3600;
const MAX_LOGO_WIDTH = 190;
const MAX_LOGO_HEIGHT = 48;

/** Renders `text` with its line breaks. */
export function renderLines(text) {
  return splitLines(text).map((line, index) => [index > 0 && html`<br />`, line]);
}

export function renderParagraphs(text) {
  return splitLines(text).map((line) => html`<p class="indented spaced">${line}</p>`);
}

export function renderHeading(text, number = null) {
  return html`<h2>${number && html`<span class="number">${number}</span>`} ${text}</h2>`;
}

/** Renders `label` in the margin column, beside `content`. */
export function renderRow(label, content, className = '') {
  return html`<div class="row ${className}">
    <div class="label">${label}</div>
    <div class="value">${content}</div>
  </div>`;
}

/** Renders a row for each `[label, text]` that has a text. */
export function renderFacts(facts) {
  return facts.map(([label, text]) => Boolean(text) && renderRow(label, renderLines(text)));
}

export function renderTableRow(cells, className = '') {
  return html`<tr class="${className}">
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

export function renderGroupRow(label, columnCount, className = '') {
  return html`<tr class="keep-with-next ${className} group">
    <td class="status" colspan="${columnCount}">${label}</td>
  </tr>`;
}

/** `columns` are `{ label, width }`, in points. Columns without a width share the remainder. */
export function renderTable(columns, rows) {
  const headCells = columns.map(
    ({ label, width }) => html`<th style="${width && `width: ${width}pt`}">${label}</th>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headCells}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

// Equal areas give a wide wordmark and a square emblem the same weight.
function renderLogo({ dataUri, width, height }) {
  const scale = Math.min(
    Math.sqrt(LOGO_AREA / (width * height)),
    MAX_LOGO_WIDTH / width,
    MAX_LOGO_HEIGHT / height,
  );
  return html`<img src="${dataUri}" style="width: ${width * scale}pt" alt="" />`;
}

/** Renders the company's name and logo, which open the first page. */
export function renderLetterhead(companyName, logo) {
  if (!companyName && !logo) return null;
  return html`<div class="letterhead">
    <strong>${companyName}</strong> ${logo && renderLogo(logo)}
  </div>`;
}

/** Renders a document's large title. Empty `subtitles` are omitted. */
export function renderCover({ title, subtitles = [], notice = null }) {
  return html`<div class="cover keep">
    <h1>${title}</h1>
    ${subtitles.filter(Boolean).map((subtitle) => html`<p class="subtitle">${subtitle}</p>`)}
    ${notice && html`<p class="spaced accent"><strong>${notice}</strong></p>`}
  </div>`;
}
