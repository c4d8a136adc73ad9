import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Writes a page that shows the variants of each screen side by side. Returns its path. */
export async function writeIndexPage(outputDirectory, pictures) {
  const getTitle = ({ routeName, state }) => `${routeName}: ${state}`;
  const sections = [...new Set(pictures.map(getTitle))].sort().map((title) => {
    const images = pictures
      .filter((picture) => getTitle(picture) === title)
      .map(({ fileName }) => `<img src="${fileName}" title="${fileName}" loading="lazy">`);
    return `<h2>${title}</h2>\n${images.join('\n')}`;
  });
  const style = 'body { background: gray; font-family: sans-serif } img { zoom: 0.6; margin: 8px }';
  const indexPath = path.join(outputDirectory, 'index.html');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(indexPath, `<!doctype html><style>${style}</style>\n${sections.join('\n')}`);
  return indexPath;
}

/** Returns one line for each distinct problem, with the first picture that shows it. */
export function describeProblems(pictures) {
  const problems = new Set(pictures.flatMap((picture) => picture.problems));
  return [...problems].sort().map((problem) => {
    const matches = pictures.filter((picture) => picture.problems.includes(problem));
    return `${problem} in ${matches.length} picture(s), first ${matches[0].fileName}`;
  });
}
