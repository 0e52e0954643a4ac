import type { Clock } from '@/platform/clock/types';

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

/** A clock that stands still in a real time zone until a test moves either. */
export class FakeClock implements Clock {
  time: number;

  constructor(
    isoTime = '2026-10-28T12:00:00-04:00',
    public zone = 'America/New_York',
  ) {
    this.time = Date.parse(isoTime);
  }

  now = () => this.time;

  offsetAt = (at: number) => {
    const format =
      offsetFormats.get(this.zone) ??
      new Intl.DateTimeFormat('en', { timeZone: this.zone, timeZoneName: 'longOffset' });
    offsetFormats.set(this.zone, format);
    const [, sign = '+', hours = 0, minutes = 0] = /GMT([+-])(\d+):(\d+)/.exec(format.format(at)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };

  set(isoTime: string) {
    this.time = Date.parse(isoTime);
  }

  advance(milliseconds: number) {
    this.time += milliseconds;
  }
}
