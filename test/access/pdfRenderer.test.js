import { renderHtmlDocument } from '@chalkline/domain/pdf/document';
import { createMarkup } from '@chalkline/domain/pdf/html';
import { expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../dev/chromium.js';
import { startLocalServer } from '../support/localServer.js';

test('a document loads no address, even from markup that was not escaped', async () => {
  const documentHtml = renderHtmlDocument({
    bodyHtml: createMarkup(
      '<img src="/picture"><iframe src="/frame"></iframe><link rel="stylesheet" href="/style">',
    ),
    language: 'en',
    design: { accentColor: '#112233' },
    fonts: [],
    pageHeight: 800,
  });
  const { url, requestedPaths } = await startLocalServer((request, response) => {
    response.setHeader('content-type', 'text/html').end(request.url === '/' ? documentHtml : '');
  });
  const browser = await launchChromium();
  onTestFinished(() => browser.close());

  await (await browser.newPage()).goto(url);
  expect(requestedPaths).toEqual(['/']);
});
