import { filterBySearchText } from '@chalkline/domain/searchText';

/** Keeps the projects whose name, client or address holds every word of `searchText`. */
export function filterProjects(projects, searchText) {
  return filterBySearchText(projects, ['name', 'clientName', 'siteAddress'], searchText);
}
