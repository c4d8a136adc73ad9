import { siteDiary } from '../minutesTypes/siteDiary.js';
import { joinParts } from '../text.js';
import { renderCover, renderFacts, renderHeading, renderTable, renderTableRow } from './blocks.js';
import { html } from './html.js';
import { getLabels } from './labels.js';
import { LABEL_COLUMN_WIDTH } from './layout.js';
import { renderMinutes } from './minutes.js';
import { getMeetingDate } from './titles.js';

/** Returns the project, "Site diary" and the period, for the footer and the file name. */
export function listRangeTitleParts({ project, fromDate, toDate }) {
  const { formatDate } = getLabels(project.language);
  const period = `${formatDate(fromDate)} – ${formatDate(toDate)}`;
  return [project.name, siteDiary.name[project.language], period];
}

function describeDiary(snapshot) {
  const findSection = (sectionKey) => snapshot.sections.find(({ id }) => id === sectionKey);
  const [conditions, ...temperatures] = findSection('weather').rows[0] ?? [];
  const weather = joinParts(conditions, temperatures.filter(Boolean).join(' / '));
  return {
    date: getMeetingDate(snapshot),
    cells: [snapshot.sequenceNumber, weather || '–', findSection('workforce').total ?? '–'],
  };
}

function renderOverview({ project: { language }, snapshots, missingDates }) {
  const labels = getLabels(language);
  const getLabel = (sectionKey) =>
    siteDiary.sections.find(({ key }) => key === sectionKey).label[language];
  const columns = [
    { label: labels.date, width: LABEL_COLUMN_WIDTH },
    { label: labels.itemColumns.number, width: 42 },
    { label: getLabel('weather') },
    { label: getLabel('workforce'), width: 60 },
  ];
  const missingCells = ['', html`<span class="alert">${labels.noEntry}</span>`, ''];
  const rows = [
    ...snapshots.map(describeDiary),
    ...missingDates.map((date) => ({ date, cells: missingCells })),
  ]
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(({ date, cells }) => renderTableRow([labels.formatShortDate(date), ...cells]));
  return [renderHeading(labels.overview), renderTable(columns, rows)];
}

/** Renders an overview of the days of `range`, and then each of its diaries on a new page. */
export function renderDiaryRange(range, pictures) {
  const { project, snapshots } = range;
  const labels = getLabels(project.language);
  const [projectName, title, period] = listRangeTitleParts(range);
  return [
    renderCover({ title, subtitles: [period] }),
    renderFacts([
      [labels.project, projectName],
      [labels.client, project.clientName],
      [labels.place, project.siteAddress],
    ]),
    renderOverview(range),
    snapshots.map((snapshot) => [
      html`<div class="new-page"></div>`,
      renderMinutes(snapshot, pictures),
    ]),
  ];
}
