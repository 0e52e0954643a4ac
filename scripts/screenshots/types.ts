import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/problem';

import type { Navigation } from './navigation';
import type { Ids } from './notebook';

/** What the steps of one stop share. */
export interface Visit {
  page: Page;
  navigation: Navigation;
  t: Translate;
  ids: Ids;
  /** The sync folder, once a step has made it. */
  folder: string;
  /** What the next page load starts with, by each preference's name. */
  preferences: Record<string, unknown>;
  /** Console errors that the stop provokes on purpose. */
  expectedErrors: RegExp[];
  /** Set while the stop keeps something loading, which is then not waited for. */
  holding: boolean;
  /** Run as the stop ends, however it ends. */
  cleanUps: (() => unknown)[];
  /** Pictures and checks the screen. */
  look(state?: string): Promise<void>;
}

/** Something that the visitor does. */
export type Step = (visit: Visit) => unknown;

/** A string is a path to load, in which `:water` stands for that record's id. The last screen is pictured. */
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
