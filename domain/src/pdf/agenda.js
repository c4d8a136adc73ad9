import { renderHeading, renderLines, renderParagraphs, renderRow } from './blocks.js';
import { renderOpenItem } from './openItems.js';
import { renderPhotos } from './pictures.js';

function renderDecisions(decisions, labels) {
  return decisions.map(({ text }) =>
    renderRow(labels.decision, renderLines(text), 'decision spaced'),
  );
}

function renderTopic({ heading, body, decisions, openItems, photos }, number, context) {
  const { labels } = context;
  const blocks = [
    ...renderParagraphs(body),
    ...renderDecisions(decisions, labels),
    ...openItems.map((item) => [renderOpenItem(item, labels), renderPhotos(item.photos, context)]),
    ...renderPhotos(photos, context),
  ];
  // The dash shows that nothing was recorded under a heading of the standing agenda.
  return [renderHeading(heading, number), blocks.length > 0 ? blocks : renderParagraphs('–')];
}

/** Renders the numbered agenda items of an outline, with their decisions, items and photos. */
export function renderAgenda({ topics, otherDecisions }, context) {
  const { labels } = context;
  const otherHeading =
    topics.length > 0
      ? renderHeading(labels.otherBusiness, topics.length + 1)
      : renderHeading(labels.decisions);
  return [
    topics.map((topic, index) => renderTopic(topic, index + 1, context)),
    otherDecisions.length > 0 && [otherHeading, renderDecisions(otherDecisions, labels)],
  ];
}
