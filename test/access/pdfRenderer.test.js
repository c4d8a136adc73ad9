import { once } from 'node:events';
import http from 'node:http';
import { renderHtmlDocument } from '@chalkline/domain/pdf/document';
import { createMarkup } from '@chalkline/domain/pdf/html';
import { expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../dev/chromium.js';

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
  const requestedPaths = [];
  const server = http.createServer((request, response) => {
    requestedPaths.push(request.url);
    response.setHeader('content-type', 'text/html').end(request.url === '/' ? documentHtml : '');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  const browser = await launchChromium();
  onTestFinished(() => browser.close());

  await (await browser.newPage()).goto(`http://127.0.0.1:${server.address().port}/`);
  expect(requestedPaths).toEqual(['/']);
});
