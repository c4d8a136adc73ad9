import Color from 'color';
import { getLabels } from './labels.js';

const DEFAULT_ACCENT_COLOR = '#0B6477';
export const ACCENT_COLORS = {
  petrol: DEFAULT_ACCENT_COLOR,
  blue: '#1D4E9E',
  green: '#2F6B45',
  ochre: '#D99A1E',
  orange: '#E2581F',
  graphite: '#24292E',
};

const MIN_TEXT_CONTRAST = 4.5;
const PAPER_COLOR = Color('#FFFFFF');

/** Returns "#1D4E9E" for a typed code of three or six digits, or else null. */
export function parseColorCode(text) {
  const [, digits] = text.trim().match(/^#?\s*([\da-f]{3}|[\da-f]{6})$/i) ?? [];
  return digits ? Color(`#${digits}`).hex() : null;
}

/** Returns `accentColor`, darkened as far as text on white paper needs. */
export function getAccentTextColor(accentColor) {
  const color = Color(accentColor);
  if (color.contrast(PAPER_COLOR) >= MIN_TEXT_CONTRAST) return color.hex();
  return getAccentTextColor(color.darken(0.05).hex());
}

/** Returns the design of documents, with defaults for what `company` leaves unset. */
export function getDesign(company) {
  return {
    companyName: company.name?.trim() ?? '',
    logoKey: company.logoKey ?? null,
    accentColor: company.accentColor ?? DEFAULT_ACCENT_COLOR,
    footerText: company.footerText?.trim() ?? '',
    paperSize: company.paperSize ?? 'a4',
  };
}

/** Returns the texts that minutes in `language` print where their own fields are unset. */
export function getDefaultTexts({ defaultCoverTitle, approvalText, authorLine }, language) {
  const coverTitle = defaultCoverTitle?.trim() || getLabels(language).coverTitle;
  return { coverTitle, approvalText, authorLine };
}
