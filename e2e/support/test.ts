import { test as baseTest, expect } from '@playwright/test';

import { App } from './app';

export { expect };

/** Provides `app`. A console error, an uncaught exception or a cross-origin request fails the test. */
export const test = baseTest.extend<{ app: App }>({
  app: async ({ page, context, baseURL }, runTest) => {
    const errors: string[] = [];
    context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on('weberror', (error) => errors.push(String(error.error().stack)));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        errors.push(`Unexpected request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(new App(page, context));
    expect(errors).toEqual([]);
  },
});
