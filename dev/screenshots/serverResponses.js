// These functions change the server's responses in the page. Each returns a function that ends that.

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

async function interceptRequests(page, urlPattern, handleRoute) {
  await page.route(urlPattern, handleRoute);
  return () => page.unroute(urlPattern, handleRoute);
}

export function injectResponse(page, urlPattern, json) {
  return interceptRequests(page, urlPattern, (route) =>
    route.fulfill({ headers: CORS_HEADERS, json }),
  );
}

/** The response waits for the optional promise `delay`. */
export function injectError(page, urlPattern, { status, code, delay }) {
  const json = { error: { code, message: 'Injected error', details: {} } };
  return interceptRequests(page, urlPattern, async (route) => {
    await delay;
    await route.fulfill({ status, headers: CORS_HEADERS, json });
  });
}

/** Replaces each incoming `{ entityName, record }` by the changes that `mapChange` returns. */
export function rewriteChanges(page, mapChange) {
  return interceptRequests(page, '**/changes*', async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, changes: body.changes.flatMap(mapChange) } });
  });
}
