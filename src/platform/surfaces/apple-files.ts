import { v5 } from 'uuid';

import type { Frame, FramesOf, Snapshot } from '@/lib/surfaces/snapshot';
import { WIDGET_KINDS } from '@/lib/surfaces/subjects';

/** An id that matches nothing, used to get the frames of an empty widget. */
const MISSING = '';

/** Swift passes a log on as text, so that it needs to know none of its fields. */
export const encodeForSwift = (value: unknown): string =>
  JSON.stringify(value, (key, part) => (key === 'log' && part?.trackerId ? JSON.stringify(part) : part));

/** The snapshot with a file for each widget that could be placed, since an extension has little memory. */
export async function appleFiles(
  snapshot: Snapshot,
  framesOf: FramesOf,
): Promise<{ index: string; watch: string; frames: Map<string, Frame[]> }> {
  const frames = new Map<string, Frame[]>();
  const subjects: Record<string, object[]> = {};
  for (const kind of WIDGET_KINDS) {
    const filed = snapshot.subjects[kind].map((subject) => ({
      ...subject,
      file: `${kind}-${v5(subject.id, v5.URL)}.json`,
    }));
    for (const { id, file } of filed) frames.set(file, await framesOf(kind, id));
    frames.set(`${kind}.json`, await framesOf(kind, MISSING));
    subjects[kind] = filed;
  }
  return {
    frames,
    index: encodeForSwift({ ...snapshot, subjects }),
    watch: encodeForSwift({ ...snapshot, subjects: {} }),
  };
}
