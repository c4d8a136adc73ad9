import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../dev/chromium.js';
import { auditScreen } from '../../dev/screenshots/auditScreen.js';

const TARGET_STYLE = 'style="width: 48px; height: 48px"';
const ELLIPSIS_STYLE = 'overflow: hidden; white-space: nowrap; text-overflow: ellipsis';

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 320, height: 568 } });
});

afterAll(() => browser?.close());

async function auditHtml(html) {
  await page.setContent(html);
  return page.evaluate(auditScreen);
}

const buildText = (style) => `<div dir="auto" style="${style}">Baubesprechung</div>`;

test('a large, labelled button has no problem', async () => {
  expect(await auditHtml(`<button aria-label="Back" ${TARGET_STYLE}></button>`)).toEqual([]);
});

test.each([
  ['no role', `<div tabindex="0" ${TARGET_STYLE}>Send</div>`],
  ['no role', '<div aria-label="Loading">…</div>'],
  ['clipped placeholder', `<input aria-label="Type" placeholder="Baubesprechung" ${TARGET_STYLE}>`],
  ['no label', `<button ${TARGET_STYLE}></button>`],
  ['small target', '<button style="width: 48px; height: 40px">Send</button>'],
  ['horizontal overflow', buildText('width: 400px')],
  ['truncated', buildText(`width: 50px; ${ELLIPSIS_STYLE}`)],
  ['broken word', buildText('width: 50px; overflow-wrap: break-word')],
])('"%s" is reported', async (expectedProblem, html) => {
  expect(await auditHtml(html)).toEqual([expect.stringContaining(expectedProblem)]);
});

test('a sentence that ends in an ellipsis has no problem', async () => {
  const html = `<div dir="auto" style="width: 100px; ${ELLIPSIS_STYLE}">The work is almost finished.</div>`;

  expect(await auditHtml(html)).toEqual([]);
});
