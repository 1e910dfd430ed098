import { expect, test } from '@playwright/test';

import { ALL_STATES, openState } from './states/allStates';

const STATIC_RESOURCE_TYPES = ['document', 'script', 'stylesheet', 'font', 'image'];

for (const [stateName, state] of ALL_STATES) {
  test(`check 12, offline use: ${stateName} requests only the preview's own files`, async ({
    page,
    baseURL,
  }) => {
    const requests = [];
    page.on('request', (request) =>
      requests.push({ url: request.url(), type: request.resourceType() }),
    );
    page.on('websocket', (socket) => requests.push({ url: socket.url(), type: 'websocket' }));

    await openState(page, state);

    const otherRequests = requests.filter(
      ({ url, type }) => !url.startsWith(baseURL) || !STATIC_RESOURCE_TYPES.includes(type),
    );
    expect(otherRequests).toEqual([]);
  });
}
