import { screen, waitFor } from '@testing-library/react-native';
import { previewMinutes, readShownPdf } from '../support/exportFlows.js';
import { readPdfText } from '../support/readPdf.js';
import { addSignature, draftGermanMinutes, recordFixture } from '../support/sectionFlows.js';
import { startTestServer } from '../support/testServer.js';
import { enterText, pressButton } from '../support/userFlows.js';

const type = 'acceptance';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

async function confirmProposals(labels) {
  for (const label of labels) await pressButton(`Confirm: ${label}`);
  await waitFor(() => expect(screen.queryAllByText('Heard, not yet confirmed').length).toBe(0));
}

async function readSignedPdfText() {
  await pressButton('Open the signed PDF');
  return readPdfText(await readShownPdf());
}

describe('an inspection spoken in English, confirmed and signed', () => {
  let pdfText;

  beforeAll(async () => {
    const { phone } = await recordFixture(server, {
      type,
      fixtureName: 'acceptance.opus',
      durationSec: 28,
    });
    await confirmProposals(['Result', 'Known defects', 'Starts', 'Period']);
    await pressButton(/^Signatures/);
    await addSignature(phone, { name: 'Anna Lindqvist', capacity: 'Client' });
    pdfText = await readSignedPdfText();
  });

  test.each([
    ['the work', /Work Painting work/],
    ['the contractor', /Contractor \w+ Decorating/],
    ['the result', /The work is accepted, subject to the listed defects/],
    ['the reservation', /reserves all rights in respect of the known defects/],
    ['the end of the period', new RegExp(`2 years Ends \\d+ \\w+ ${new Date().getFullYear() + 2}`)],
    ['a defect with its location', /is scratched Bathroom/],
    ['the signature with its capacity', /Anna Lindqvist Client/],
  ])('prints %s', (description, expected) => {
    expect(pdfText).toMatch(expected);
  });

  test('prints nothing about damages, which nobody mentioned', () => {
    expect(pdfText).not.toMatch(/damages/i);
  });
});

describe('a German inspection drafted from a transcript', () => {
  const turns = [
    [1, 'Wir machen heute die Abnahme der Fliesenarbeiten der Firma Kaya.'],
    [1, 'Im Gäste-WC ist eine Wandfliese neben dem Spiegel gerissen.'],
    [2, 'Die Fliese tauschen wir bis Freitag aus.'],
    [1, 'Die Leistung wird mit den genannten Mängeln abgenommen.'],
    [1, 'Die Vertragsstrafe behalten wir uns vor.'],
    [1, 'Die Gewährleistung beträgt fünf Jahre und beginnt heute.'],
  ];
  let phone, minutesId;

  async function openScreen(name) {
    await phone.launchApp();
    await phone.navigateToScreen(name, { minutesId });
  }

  beforeAll(async () => {
    const heldAt = '2026-03-10T11:00:00.000Z';
    ({ phone, minutesId } = await draftGermanMinutes(server, { type, heldAt, turns }));
  });

  test('prints nothing with legal force before it is confirmed', async () => {
    await phone.launchApp();

    const pdfText = await readPdfText(await previewMinutes(phone, minutesId));

    expect(pdfText).not.toMatch(/abgenommen|Vertragsstrafe|Jahre/);
  });

  test('cannot be signed before it is confirmed', async () => {
    await openScreen('Signatures');
    await screen.findByText('Ergebnis, Bekannte Mängel, Vertragsstrafe, Gewährleistung');

    expect(screen.getByRole('button', { name: 'Add signature' })).toBeDisabled();
  });

  describe('once it is confirmed, and signed offline', () => {
    let pdfText;

    beforeAll(async () => {
      await openScreen('MinutesEditor');
      await phone.setOnline(false);
      await confirmProposals(['Ergebnis', 'Vertragsstrafe', 'Beginn', 'Frist']);
      await pressButton(/Rechte wegen der bekannten Mängel vor/, 'radio');
      await pressButton(/^Signatures/);
      await addSignature(phone, { name: 'Jörg Weiß', capacity: 'Auftraggeber' });
      await addSignature(phone, { name: 'Emre Kaya', capacity: 'Auftragnehmer', isDeclined: true });
      await screen.findByText('Emre Kaya');
      pdfText = await readSignedPdfText();
      await phone.setOnline(true);
    });

    test.each([
      ['the work and the contractor', /Leistung Fliesenarbeiten Auftragnehmer Kaya/],
      ['the result', /wird mit den aufgeführten Mängeln abgenommen/],
      ['both reservations', /bekannten Mängel vor\..*die Vertragsstrafe vor\./],
      ['the warranty', /Beginn 10\. März 2026 Frist 5 Jahre Ende 10\. März 2031/],
      ['the defect with its location and deadline', /Gäste-WC Sprecher 2 13\.03\.2026/],
      ['the signature', /Jörg Weiß Auftraggeber/],
      ['the refusal to sign', /Unterschrift verweigert Emre Kaya/],
    ])('prints %s', (description, expected) => {
      expect(pdfText).toMatch(expected);
    });

    test('the signed versions reach the server', async () => {
      await phone.launchApp();
      await phone.syncNow();

      const rows = await server.runQuery(
        'select kind, revision from "sentVersions" where "minutesId" = $1',
        [minutesId],
      );
      expect(rows).toEqual(Array(2).fill({ kind: 'signed', revision: 1 }));
    });

    test('stays signed when a defect is ticked off', async () => {
      await openScreen('MinutesEditor');
      await pressButton(/01\.01/, 'checkbox');
      await waitFor(async () =>
        expect(await phone.listRecords('openItem', { doneAt: null })).toEqual([]),
      );

      await pressButton(/^Signatures/);

      expect(await screen.findByText('Issue 1 is kept as signed')).toBeOnTheScreen();
    });

    describe('and then reworded', () => {
      beforeAll(async () => {
        await openScreen('MinutesEditor');
        await enterText('Frist', '48');
        await screen.findByText('Changed since it was signed');
        pdfText = await readPdfText(await previewMinutes(phone, minutesId));
      });

      test('prints as a new issue', () => {
        expect(pdfText).toContain('Fassung 2, ersetzt Fassung 1');
      });

      test('prints no signature', () => {
        expect(pdfText).not.toContain('Jörg Weiß');
      });

      test('keeps the signed PDF as it was', async () => {
        await openScreen('Signatures');

        expect(await readSignedPdfText()).toMatch(/5 Jahre.*Jörg Weiß/);
      });
    });
  });
});
