import type { FramesOf, Snapshot } from '@/lib/surfaces/snapshot';
import type { WidgetKind } from '@/lib/surfaces/subjects';

/** The folder where widgets, the watch and the voice assistant leave one file for each log. */
export interface Inbox {
  read(): Promise<{ name: string; text: string }[]>;
  remove(name: string): Promise<void>;
  /** Calls back when a file may have arrived, for as long as the app runs. Android starts a task instead. */
  watch?(listener: () => void): void;
}

export interface Surfaces {
  inbox: Inbox;
  /** `framesOf` gives the same array for as long as a widget is unchanged. */
  publish(snapshot: Snapshot, framesOf: FramesOf): Promise<void>;
  /** Asks the system not to suspend the app until the work is done. */
  stayAwake(work: () => Promise<void>): Promise<void>;
  /** Offers to put a widget on the home screen, and says whether the launcher could. Null where apps may not. */
  offerWidget: ((kind: WidgetKind, subjectId: string | undefined) => Promise<boolean>) | null;
}
