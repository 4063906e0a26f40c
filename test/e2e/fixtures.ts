import { test as base, expect } from '@playwright/test';

/** React Native for Web logs this for every library animation; phones have the native driver. */
const NATIVE_DRIVER_WARNING = '`useNativeDriver` is not supported';

/** Fails a test on a page error, a console error or warning, or a request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    const previewHost = new URL(baseURL!).host;

    function recordExternalUrl(url: string) {
      if (new URL(url).host !== previewHost) faults.push(`Request to another origin: ${url}`);
    }

    page.on('request', (request) => recordExternalUrl(request.url()));
    page.on('websocket', (socket) => recordExternalUrl(socket.url()));
    page.on('pageerror', (error) => faults.push(`Page error: ${error.stack}`));
    page.on('console', (message) => {
      const isFault = ['error', 'warning'].includes(message.type());
      if (isFault && !message.text().includes(NATIVE_DRIVER_WARNING)) {
        faults.push(`Console ${message.type()}: ${message.text()}`);
      }
    });

    await runTest(page);

    expect(faults).toEqual([]);
  },
});

export { expect };
