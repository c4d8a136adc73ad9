import { getComparisonKey } from '@chalkline/domain/openItems';

function normalizeText(text) {
  return getComparisonKey(text).normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ß', 'ss');
}

/** Keeps the projects whose name, client or address holds every word of `searchText`. */
export function filterProjects(projects, searchText) {
  const words = normalizeText(searchText).split(' ');
  return projects.filter(({ name, clientName, siteAddress }) => {
    const projectText = normalizeText([name, clientName, siteAddress].join(' '));
    return words.every((word) => projectText.includes(word));
  });
}
