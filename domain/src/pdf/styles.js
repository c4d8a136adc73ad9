import { CONTENT_WIDTH, FOOTER_LINE_HEIGHT, LABEL_COLUMN_WIDTH } from './layout.js';
import { KEEP_WITH_NEXT_SELECTOR, KEEP_WITH_PREVIOUS_SELECTOR } from './pagination.js';
import { SECTION_STYLES } from './sections.js';
import { SIGNATURE_STYLES } from './signatures.js';

export const FONT_FAMILY = 'Document Sans';

// The web view prints the content box alone, because the two phones treat page margins differently.
// WebKit prints 6.7% larger than Chromium unless the body's width makes it shrink to fit.
const PAGE_STYLES = `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html {
  --ink: #16191C; --muted: #5C646B; --rule: #D3D7DA; --alert: #B3261E;
  --label-width: ${LABEL_COLUMN_WIDTH}pt;
  -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
}
body {
  width: ${CONTENT_WIDTH}pt; color: var(--ink); overflow-wrap: anywhere;
  font: 400 9.5pt/14.25pt '${FONT_FAMILY}', sans-serif;
  font-variant-ligatures: none; text-rendering: geometricPrecision;
}
h2, h3, tr, figure, .row, .keep { break-inside: avoid }
${KEEP_WITH_NEXT_SELECTOR} { break-after: avoid }
${KEEP_WITH_PREVIOUS_SELECTOR} { break-before: avoid }
.new-page { break-before: page; margin-top: 0 !important }
`;

const TEXT_STYLES = `
h1 { font-size: 33pt; line-height: 37.5pt; font-weight: 300; letter-spacing: -0.02em; color: var(--accent-text) }
h2 {
  display: flex; margin: 19.5pt 0 6pt; padding-top: 6pt; border-top: 0.75pt solid var(--ink);
  font-size: 11pt; line-height: 15pt; font-weight: 600;
}
h2 .number { flex: none; width: var(--label-width); color: var(--accent-text) }
h3 { margin: 12pt 0 3pt; font-size: inherit; font-weight: 600 }
strong { font-weight: 600 }
small, .label, th, figcaption { font-size: 8pt; font-weight: 400; color: var(--muted) }
small, figcaption { display: block; line-height: 12pt }
.muted, .done { color: var(--muted) }
.accent, .new .status { color: var(--accent-text) }
.alert, .overdue .status { color: var(--alert) }
.indented { margin-left: var(--label-width) }
.spaced { margin-top: 6pt }
.row { display: flex; align-items: baseline }
.label { flex: none; width: var(--label-width); padding-right: 9pt; line-height: 12pt }
.value { flex: 1; min-width: 0 }
`;

const TABLE_STYLES = `
table { width: 100%; table-layout: fixed; border-spacing: 0 }
th, td {
  padding: 3pt 9pt 3.75pt 0; border-bottom: 0.75pt solid var(--rule);
  text-align: left; vertical-align: baseline;
}
td { font-size: 9pt; line-height: 12.75pt }
th { line-height: 12pt; padding-top: 0 }
th:last-child, td:last-child { padding-right: 0 }
tr.group td { padding: 9pt 0 0; border-bottom: 0; font-size: 8pt; font-weight: 600 }
`;

const BLOCK_STYLES = `
.letterhead { display: flex; justify-content: space-between; align-items: flex-start; margin-bottom: 30pt }
.letterhead img { flex: none; margin-left: 24pt }
.subtitle { margin-top: 3pt; font-size: 13pt; line-height: 18pt }
.subtitle + .subtitle { margin-top: 0 }
.cover { margin-bottom: 9pt; padding-bottom: 15pt; border-bottom: 2.25pt solid var(--accent) }
.columns { display: flex }
.columns > * { flex: 1; min-width: 0; padding-right: 9pt }
.decision .value { margin-left: -7.5pt; padding-left: 6pt; border-left: 1.5pt solid var(--accent) }
.decision .label, .item .label { font-weight: 600; color: var(--accent-text) }
.item .label { font-size: 9pt; color: inherit }
.item:not(.done) small { color: var(--ink) }
.photos { display: flex; margin-top: 9pt; margin-bottom: 9pt }
.photos figure { flex: none }
.photos figure + figure { margin-left: 9pt }
.picture { position: relative }
.picture img, .picture svg { position: absolute; left: 0; top: 0; width: 100%; height: 100% }
.missing-picture { padding: 12pt; border: 0.75pt dashed var(--muted) }
figcaption { margin-top: 3pt }
figcaption strong { margin-right: 3pt; color: var(--ink) }
.scan .picture { margin: 9pt auto 0 }
.closing { padding-top: 12pt }
.closing > p { margin-top: 14.25pt }
.footer { padding-top: 5.25pt; border-top: 0.75pt solid var(--rule); color: var(--muted) }
.footer { font-size: 7pt; line-height: ${FOOTER_LINE_HEIGHT}pt }
.footer .value { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
.footer strong { margin-left: 18pt; color: var(--ink) }
`;

export const STYLES = [
  PAGE_STYLES,
  TEXT_STYLES,
  TABLE_STYLES,
  BLOCK_STYLES,
  SECTION_STYLES,
  SIGNATURE_STYLES,
].join('');
