import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { launchMemberWithMinutes, readShownPdf, sharePreview } from '../support/exportFlows.js';
import { readPdfPages } from '../support/readPdf.js';
import { startTestServer } from '../support/testServer.js';
import { enterText, pressButton } from '../support/userFlows.js';

const LOGO_PATH = path.join(__dirname, '../../mobile/assets/icon.png');
const APPROVAL_TEXT = 'Gilt als genehmigt, wenn niemand widerspricht.';
const FOOTER_TEXT = 'Müller & Weiß, Große Bäckerstraße 8';

let server;
let pages;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
  const { phone, minutesId } = await launchMemberWithMinutes(server);
  await phone.navigateToScreen('CompanyDesign');
  await enterText('Cover title', 'Aktennotiz');
  await enterText('Approval sentence', APPROVAL_TEXT);
  await enterText('Footer', FOOTER_TEXT);
  await pressButton('US Letter', 'radio');
  phone.native.pickerPaths.push(LOGO_PATH);
  await pressButton('Choose a logo');
  await screen.findByRole('button', { name: 'Remove the logo' });

  await phone.navigateToScreen('MinutesEditor', { minutesId });
  await pressButton('Export PDF');
  await readShownPdf();
  pages = await readPdfPages((await sharePreview(phone)).bytes);
});

afterAll(() => server.stop());

test('the cover reads "Aktennotiz"', () => {
  expect(pages[0].text).toMatch(/^Aktennotiz /);
});

test('the approval sentence follows the last line of the text', () => {
  expect(pages.at(-1).text).toContain(`Use brown tiles ${APPROVAL_TEXT}`);
});

test('the footer keeps its umlauts', () => {
  expect(pages[0].text).toContain(FOOTER_TEXT);
});

test('the logo is embedded', () => {
  expect(pages[0].images).toHaveLength(1);
});

test('the page has the chosen paper size', () => {
  expect(pages[0]).toMatchObject({ width: 612, height: 792 });
});

test('the preview of the design follows the typed cover title', async () => {
  const { phone } = await launchMemberWithMinutes(server);
  await phone.navigateToScreen('CompanyDesign');

  await enterText('Cover title', 'Aktennotiz');

  expect(await screen.findByText('Aktennotiz')).toBeOnTheScreen();
});
