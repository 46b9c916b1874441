import { test as base, expect } from '@playwright/test';
import { AppPage } from './AppPage';

export { expect };

/** Provides `app`, and fails any test that logs a console error or requests a host other than localhost. */
export const test = base.extend({
  app: async ({ page }, runTest) => {
    const errors = [];
    const externalUrls = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost') externalUrls.push(request.url());
    });

    await runTest(new AppPage(page));

    expect(errors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});
