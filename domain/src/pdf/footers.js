import { html } from './html.js';
import { getLabels } from './labels.js';
import { splitFooterText } from './layout.js';

/** Renders `pageCount` pages, each with the footer of that page at its top. */
export function renderFooters({ title, language, design, pageCount }) {
  const labels = getLabels(language);
  const footerLines = splitFooterText(design.footerText).map((line) => html`<p>${line}</p>`);
  return Array.from(
    { length: pageCount },
    (_, pageIndex) =>
      html`<div class="footer ${pageIndex > 0 && 'new-page'}">
        <div class="row">
          <span class="value">${title}</span>
          <strong>${labels.formatPageNumber(pageIndex + 1, pageCount)}</strong>
        </div>
        ${footerLines}
      </div>`,
  );
}
