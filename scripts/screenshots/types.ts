import type { Page } from '@playwright/test';

import type { MessageKey } from '@/lib/text/problem';

import type { Ids } from './data/notebook';
import type { Navigation } from './navigation';
import type { Params } from './strings';

/** What the steps of one stop share. */
export interface Visit {
  page: Page;
  navigation: Navigation;
  /** A pattern for a string, in the pass's language. */
  words(key: MessageKey, params?: Params): string;
  wide: boolean;
  touch: boolean;
  ids: Ids;
  /** The sync folder, once a step has made it. */
  folder: string;
  /** What the next page load starts with, by each preference's name. */
  preferences: Record<string, unknown>;
  /** Console errors that the stop provokes on purpose. */
  expectedErrors: RegExp[];
  /** Set while the stop keeps something loading, which is then not waited for. */
  holding: boolean;
  /** Set once the stop has changed how the page works, so that the next must have a new one. */
  altered: boolean;
  /** Run as the stop ends, however it ends, once the app has closed. */
  cleanUps: (() => unknown)[];
  /** Pictures and checks the screen. */
  look(state?: string): Promise<void>;
}

/** Something that the visitor does. */
export type Step = (visit: Visit) => unknown;

/** A string is a path to load, in which `:water` stands for that record's id. Without a `look`, its end is pictured. */
export type Stop = (string | Step)[];

/** By the names of their pictures. */
export type Stops = Record<string, Stop>;

/** Stops that share a browser profile. Each must also work without those before it. */
export interface Leg {
  /** Runs on the dev entry's export, whose stand-ins give what only a phone has. */
  standIns?: boolean;
  start: Stop;
  stops: Stops;
  /** Visited only beside a sidebar. */
  wideStops?: Stops;
}
