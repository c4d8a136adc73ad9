import { splitLines } from '../text.js';
import { renderLines, renderRow } from './blocks.js';
import { html } from './html.js';

export const SECTION_STYLES = `
.section-start { margin-top: 7.5pt; padding-top: 6.75pt; border-top: 0.75pt solid var(--rule) }
.section-start.first { margin-top: 15pt; border-color: var(--ink) }
.section-start .label { font-weight: 600; color: var(--accent-text) }
.section-start.continued .label { height: 12pt }
.section-line { margin-top: 2.25pt }
.section-cells { display: flex }
.section-cells > * { flex: none; width: 25%; padding-right: 9pt }
.section-cells > .text { width: 50% }
.section-cells > .count { width: 36pt; text-align: right }
.section-cells.total > * { padding-top: 2.25pt; border-top: 0.75pt solid var(--rule); font-weight: 600 }
`;

function renderCells(cells, className = '') {
  const content = cells.map(
    ({ kind, label, text }) =>
      html`<div class="${kind}">
        ${label && html`<small>${label}</small>`} ${renderLines(text || '–')}
      </div>`,
  );
  return html`<div class="section-cells ${className}">${content}</div>`;
}

function renderListLines({ columns, rows, total }, labels) {
  const renderTexts = (texts, className) =>
    renderCells(
      columns.map(({ kind }, index) => ({ kind, text: texts[index] })),
      className,
    );
  const lines = rows.map((texts) => renderTexts(texts));
  if (total === null) return lines;
  const totalLabel = labels.formatTotal(columns.find(({ kind }) => kind === 'count').label);
  const totalTexts = columns.map(({ kind }) => (kind === 'count' ? String(total) : totalLabel));
  return [...lines, renderTexts(totalTexts, 'total')];
}

function renderFieldLines({ columns, rows: [texts] }) {
  const cells = columns.map((column, index) => ({ ...column, text: texts[index] }));
  const isFullWidth = ({ kind }) => kind === 'paragraphs' || kind === 'choice';
  const narrowCells = cells.filter((cell) => !isFullWidth(cell));
  const lines = cells
    .filter(isFullWidth)
    .flatMap(({ kind, text }) =>
      splitLines(text).map((line) => (kind === 'choice' ? html`<strong>${line}</strong>` : line)),
    );
  return narrowCells.length > 0 ? [renderCells(narrowCells), ...lines] : lines;
}

function renderSectionLines(section, labels) {
  // The dash shows that nothing was recorded.
  if (section.rows.length === 0) return ['–'];
  return section.isList ? renderListLines(section, labels) : renderFieldLines(section);
}

/** Renders the `sections` of a snapshot. Each line is a block, so a page can break after any. */
export function renderSections(sections, labels) {
  return sections.map((section, sectionIndex) => {
    const [firstLine, ...lines] = renderSectionLines(section, labels);
    const classNames = [
      'section-start',
      sectionIndex === 0 ? 'first' : '',
      lines.length > 0 ? 'continued keep-with-next' : '',
    ];
    return [
      renderRow(section.label, firstLine, classNames.join(' ')),
      lines.map((line) => renderRow('', line, 'section-line')),
    ];
  });
}
