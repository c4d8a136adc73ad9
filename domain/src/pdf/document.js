import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import Color from 'color';
import { getAccentTextColor } from './design.js';
import { createMarkup, html } from './html.js';
import { PAGINATION_SCRIPT } from './pagination.js';
import { FONT_FAMILY, STYLES } from './styles.js';

export function createDataUri(mimeType, bytes) {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}

function getContentSecurityPolicy() {
  const scriptHash = fromByteArray(sha256(utf8ToBytes(PAGINATION_SCRIPT)));
  return [
    "default-src 'none'",
    'img-src data:',
    'font-src data:',
    "style-src 'unsafe-inline'",
    `script-src 'sha256-${scriptHash}'`,
  ].join('; ');
}

function renderStyleElement({ accentColor }, fonts) {
  const fontFaces = fonts.map(
    ({ weight, bytes }) => `@font-face {
      font-family: '${FONT_FAMILY}'; font-weight: ${weight};
      src: url(${createDataUri('font/ttf', bytes)});
    }`,
  );
  const colors = `html {
    --accent: ${Color(accentColor).hex()}; --accent-text: ${getAccentTextColor(accentColor)};
  }`;
  return createMarkup(`<style>${fontFaces.join('')}${colors}${STYLES}</style>`);
}

/** Returns a self-contained HTML page, for pages of `pageHeight` points without margins. */
export function renderHtmlDocument({ bodyHtml, language, design, fonts, pageHeight }) {
  const script = createMarkup(`<script>${PAGINATION_SCRIPT}</script>`);
  return String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta http-equiv="Content-Security-Policy" content="${getContentSecurityPolicy()}" />
          ${renderStyleElement(design, fonts)}
        </head>
        <body data-page-height="${pageHeight}">
          ${bodyHtml} ${script}
        </body>
      </html>`,
  );
}
