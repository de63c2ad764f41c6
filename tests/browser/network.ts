import type { Page, Request } from '@playwright/test';
import { ANSWER_HEADER } from '@warraq/domain/api';

const serversHeaders = { [ANSWER_HEADER]: '1', 'access-control-expose-headers': ANSWER_HEADER };

/** Plays a bad network between the app and its server. A path stands for all that start with it. */
export function networkOf(page: Page, serverUrl: string) {
  const under = (path: string) => (url: URL) => url.href.startsWith(serverUrl + path);

  const awaited = new Set<Request>();
  page.on('request', (request) => request.resourceType() !== 'media' && awaited.add(request));
  page.on('requestfinished', (request) => awaited.delete(request));
  page.on('requestfailed', (request) => awaited.delete(request));

  return {
    /** These requests never get an answer. */
    hold: (path: string) => page.route(under(path), (route) => awaited.delete(route.request())),

    fail: (path: string, status = 503, body: object = { code: 'unavailable', message: '' }) =>
      page.route(under(path), (route) =>
        route.fulfill({ status, headers: serversHeaders, json: body }),
      ),

    goOffline: () => page.context().setOffline(true),

    /** Undoes all three. */
    async mendNetwork() {
      await page.unrouteAll();
      await page.context().setOffline(false);
    },

    requestsUnderWay: () => [...awaited].map((request) => request.url()),
  };
}
