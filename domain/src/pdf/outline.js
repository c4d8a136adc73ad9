import { groupByHeading } from '../openItems.js';

/**
 * Nests the flat lists of `snapshot` in the order of printing, and numbers the photos in that
 * order. `topics` are the agenda items, followed by the headings of carried items that the agenda
 * lacks. Whatever belongs to no topic is returned in `otherDecisions` and `otherPhotos`.
 */
export function buildOutline({ agendaItems, decisions, openItems, attachments }) {
  const remainingPhotos = new Set(attachments.filter(({ kind }) => kind === 'photo'));
  const photoCount = remainingPhotos.size;

  function extractPhotos(isMatch) {
    return [...remainingPhotos].filter(isMatch).map((photo) => {
      remainingPhotos.delete(photo);
      const openItem = openItems.find(({ id }) => id === photo.openItemId);
      return { ...photo, number: photoCount - remainingPhotos.size, itemNumber: openItem?.number };
    });
  }

  const addItemPhotos = (openItem) => ({
    ...openItem,
    photos: extractPhotos(({ openItemId }) => openItemId === openItem.id),
  });

  const agendaTopics = agendaItems.map((agendaItem) => {
    const isChild = ({ agendaItemId }) => agendaItemId === agendaItem.id;
    return {
      ...agendaItem,
      decisions: decisions.filter(isChild),
      openItems: openItems.filter(isChild).map(addItemPhotos),
      photos: extractPhotos(isChild),
    };
  });

  const carriedTopics = groupByHeading(openItems.filter(({ heading }) => heading)).map(
    ({ heading, items }) => ({
      heading,
      body: '',
      decisions: [],
      openItems: items.map(addItemPhotos),
      photos: [],
    }),
  );
  const agendaItemIds = new Set(agendaItems.map(({ id }) => id));
  return {
    topics: [...agendaTopics, ...carriedTopics],
    otherDecisions: decisions.filter(({ agendaItemId }) => !agendaItemIds.has(agendaItemId)),
    otherPhotos: extractPhotos(() => true),
    scans: attachments.filter(({ kind }) => kind === 'scan'),
  };
}
