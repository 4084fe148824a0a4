import { test as base, expect } from '@playwright/test';
import { startProvider } from '../test/support/provider';
import { Driver } from './driver';

/** 6 January 2027, 08:00 in Los Angeles. */
export const MORNING = new Date('2027-01-06T08:00:00-08:00');

/** A reload that cuts the very first launch short makes the app start once more by itself, which would lose a tap. */
export const launched = (page) => page.getByRole('main').waitFor();

export const test = base.extend({
  now: [MORNING, { option: true }],
  /** The built app on a fresh install. Any uncaught error or console error fails the test. */
  async app({ page, now }, use) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource') &&
        errors.push(message.text()),
    );
    await page.clock.install({ time: now });
    await page.goto('/');
    await launched(page);
    await use(new Driver(page));
    expect(errors).toEqual([]);
  },
  async provider({ app: _ }, use) {
    const provider = await startProvider();
    await use(provider);
    await provider.close();
  },
});

export { expect };
