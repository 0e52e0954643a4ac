import { MINUTE, type Moment } from '@/lib/time/days';

import type { RowMoment } from './moments';
import type { Reading } from './values';

export interface ListedEntry extends Moment {
  place: number;
  line: number;
  reading: Reading;
  note: string;
}

/** A file's entries, kept as columns: a million take some tens of megabytes, where objects would take hundreds. */
export class EntryList {
  private readonly lines: number[] = [];
  private readonly instants: number[] = [];
  private readonly offsets: number[] = [];
  private readonly zoned: boolean[] = [];
  private readonly readings: Reading[] = [];
  private readonly notes: string[] = [];
  private ranks = new Uint32Array();

  add(line: number, { at, utcOffset, zoned }: RowMoment, reading: Reading, note: string): void {
    this.lines.push(line);
    this.instants.push(at);
    this.offsets.push(utcOffset);
    this.zoned.push(zoned);
    this.readings.push(reading);
    this.notes.push(note);
  }

  /** Call it after the last `add`. It ranks identical rows, and gives every place in order of time. */
  finish(): number[] {
    const { instants, readings } = this;
    const places = instants.map((_, place) => place).sort((a, b) => instants[a] - instants[b]);
    this.ranks = new Uint32Array(places.length);
    let seen: Map<string, number> | undefined;
    for (let index = 1; index < places.length; index++) {
      const [previous, place] = [places[index - 1], places[index]];
      if (instants[place] !== instants[previous]) seen = undefined;
      else {
        seen ??= new Map([[readings[previous].fingerprint, 1]]);
        this.ranks[place] = seen.get(readings[place].fingerprint) ?? 0;
        seen.set(readings[place].fingerprint, this.ranks[place] + 1);
      }
    }
    return places;
  }

  at(place: number): ListedEntry {
    return {
      place,
      line: this.lines[place],
      at: this.instants[place],
      utcOffset: this.offsets[place],
      reading: this.readings[place],
      note: this.notes[place],
    };
  }

  /**
   * The row's time, tracker, value and rank among identical rows. A time with no offset counts as it is written, so
   * that the key is the same in every zone. It comes first, so that the index grows at its end.
   */
  keyOf(place: number): string {
    const time = this.instants[place] + (this.zoned[place] ? 0 : this.offsets[place] * MINUTE);
    return `${time}:${this.readings[place].fingerprint}:${this.ranks[place]}`;
  }
}
