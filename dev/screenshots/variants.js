import tailwindConfig from '../../mobile/tailwind.config.cjs';
import { SIZES } from './options.js';
import { setBrowserLocale, toggleLargeText } from './pageScripts.js';

const LOCALES = { en: 'en-GB', de: 'de-DE' };
const COLOR_SCHEMES = { dark: 'dark', daylight: 'light' };
// A spinner or a caret would make the browser paint without end.
const STILL_IMAGE_CSS = `[role=progressbar] * { animation: none !important }
  * { caret-color: transparent !important }`;

/** A browser has no text size setting, so these rules double each size, up to the text's limit. */
function buildLargeTextCss() {
  const scaleLength = (length) => `calc(${length} * var(--max-text-scale, 2)) !important`;
  const rules = Object.entries(tailwindConfig.theme.fontSize).map(([name, lengths]) => {
    const [fontSize, lineHeight] = [lengths].flat();
    const lineHeightRule = lineHeight ? `line-height: ${scaleLength(lineHeight)}` : '';
    return `.large-text .text-${name} { font-size: ${scaleLength(fontSize)}; ${lineHeightRule} }`;
  });
  return rules.join('\n');
}

export function installStyles(page) {
  return page.addStyleTag({ content: `${STILL_IMAGE_CSS}\n${buildLargeTextCss()}` });
}

/** Changes the system's settings, which an app with "system" preferences follows. */
export async function applyVariant(page, { language, theme, size }) {
  const { hasLargeText = false, ...viewport } = SIZES[size];
  await Promise.all([
    page.setViewportSize(viewport),
    page.emulateMedia({ colorScheme: COLOR_SCHEMES[theme] }),
    page.evaluate(setBrowserLocale, LOCALES[language]),
    page.evaluate(toggleLargeText, hasLargeText),
  ]);
}
