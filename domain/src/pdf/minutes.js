import { getMinutesType } from '../minutesTypes.js';
import { renderAgenda } from './agenda.js';
import { renderHeading } from './blocks.js';
import { renderClosing } from './closing.js';
import { renderFrontMatter } from './frontMatter.js';
import { getLabels } from './labels.js';
import { getPageLayout } from './layout.js';
import { renderOpenItemTable } from './openItems.js';
import { buildOutline } from './outline.js';
import { renderPhotos, renderScans } from './pictures.js';
import { renderSections } from './sections.js';
import { renderSignatures } from './signatures.js';

/**
 * Renders the minutes of `snapshot`. `pictures` maps a `displayKey` to `{ dataUri, width, height }`.
 * A picture that it lacks is printed as a notice.
 */
export function renderMinutes(snapshot, pictures) {
  const labels = getLabels(snapshot.language);
  const context = { labels, pictures, pageHeight: getPageLayout(snapshot.design).content.height };
  const outline = buildOutline(snapshot);
  const { otherPhotos, scans } = outline;
  const itemsHeading = getMinutesType(snapshot.type).defectsLabel?.[snapshot.language];
  return [
    renderFrontMatter(snapshot, labels),
    renderSections(snapshot.sections ?? [], labels),
    renderAgenda(outline, context),
    renderOpenItemTable(snapshot.openItems, labels, itemsHeading),
    otherPhotos.length > 0 && [renderHeading(labels.photos), renderPhotos(otherPhotos, context)],
    // A scan fills its page, so the closing would stand alone if it followed the scans.
    renderClosing(snapshot, scans, labels),
    renderSignatures(snapshot, labels),
    renderScans(scans, context),
  ];
}
