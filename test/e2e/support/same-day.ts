import type { BrowserContext } from '@playwright/test';

const NOON = Date.parse('2026-10-28T12:00:00-04:00');

/**
 * Starts the pages' date at the same instant whenever the test runs, so that the sample data is the same and no midnight
 * passes. Unlike `page.clock` it leaves timers and frames real, and it gives way to `page.clock` where a test uses that.
 */
export function startAt(context: BrowserContext, instant: number, began = Date.now()) {
  return context.addInitScript((shift) => {
    const RealDate = Date;
    const now = (): number => RealDate.now() + (Date === ShiftedDate ? shift : 0);
    const ShiftedDate: DateConstructor = new Proxy(RealDate, {
      construct: (_, given, kind) => Reflect.construct(RealDate, given.length > 0 ? given : [now()], kind),
      get: (_, name) => (name === 'now' ? now : Reflect.get(RealDate, name)),
    });
    globalThis.Date = ShiftedDate;
  }, instant - began);
}

export const startAtNoon = (context: BrowserContext, began = Date.now()) => startAt(context, NOON, began);
