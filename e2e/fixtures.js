import { test as base, expect } from '@playwright/test';
import { gardenRound } from '@/testing/books';
import { installClock, PHONE, phoneOn } from './phone';
import { serve } from './server';

export { expect };

export const test = base.extend({
  ...PHONE,
  startsAt: ['2027-01-06T10:00', { option: true }],

  url: [
    async ({ browserName: _ }, provide) => {
      const server = await serve();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Every flow also proves that the app called no other origin and threw no error. */
  async phone({ context, page, url, startsAt }, provide) {
    const faults = [];
    context.on(
      'request',
      (request) =>
        /^(https?|wss?):/.test(request.url()) && !request.url().startsWith(url) && faults.push(request.url()),
    );
    page.on('pageerror', (error) => faults.push(error.message));
    await installClock(context, startsAt);
    await provide(phoneOn(page, url));
    expect(faults).toEqual([]);
  },

  /** A phone on the free tier that holds the garden round. */
  async garden({ phone }, provide) {
    await phone.startWith(await (await gardenRound()).exportText());
    await provide(phone);
  },
});
