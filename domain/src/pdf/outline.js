/**
 * Nests the flat lists of `snapshot` in the order of printing, and numbers the photos in that
 * order. Whatever belongs to no agenda item is returned in `otherDecisions` and `otherPhotos`.
 */
export function buildOutline({ agendaItems, decisions, openItems, attachments }) {
  const remainingPhotos = new Set(attachments.filter(({ kind }) => kind === 'photo'));
  const photoCount = remainingPhotos.size;

  function takePhotos(isMatch) {
    return [...remainingPhotos].filter(isMatch).map((photo) => {
      remainingPhotos.delete(photo);
      const openItem = openItems.find(({ id }) => id === photo.openItemId);
      return { ...photo, number: photoCount - remainingPhotos.size, itemNumber: openItem?.number };
    });
  }

  const topics = agendaItems.map((agendaItem) => {
    const isChild = ({ agendaItemId }) => agendaItemId === agendaItem.id;
    return {
      ...agendaItem,
      decisions: decisions.filter(isChild),
      openItems: openItems.filter(isChild).map((openItem) => ({
        ...openItem,
        photos: takePhotos(({ openItemId }) => openItemId === openItem.id),
      })),
      photos: takePhotos(isChild),
    };
  });

  const agendaItemIds = new Set(agendaItems.map(({ id }) => id));
  return {
    topics,
    otherDecisions: decisions.filter(({ agendaItemId }) => !agendaItemIds.has(agendaItemId)),
    otherPhotos: takePhotos(() => true),
    scans: attachments.filter(({ kind }) => kind === 'scan'),
  };
}
