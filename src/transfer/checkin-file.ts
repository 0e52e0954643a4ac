import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';

import type { Catalog } from '@/lib/catalog';
import { definitionOf, definitionSchema, type CheckinDefinition } from '@/lib/checkins/definition';
import { faultIn } from '@/lib/checkins/definition-rules';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { itemsProblem } from '@/lib/checkins/rules';
import { fileName } from '@/lib/files/file-name';
import { Problem, refuseInvalid } from '@/lib/text/problem';
import type { IncomingFile } from '@/platform/file-picker/types';
import type { OutgoingFile } from '@/platform/files/types';

export const CHECKIN_EXTENSION = 'notchbook';
const CHECKIN_MIME_TYPE = 'application/vnd.notchbook.checkin+json';

const FORMAT = 'notchbook-checkin';
const VERSION = 1;
const MOST_MEGABYTES = 1;

const marked = v.object({ format: v.literal(FORMAT) });
const versioned = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });

export function checkinFileOf(catalog: Catalog, checkin: Checkin): OutgoingFile {
  refuseInvalid({ items: itemsProblem(trackersOf(catalog, checkin)) });
  const content = { format: FORMAT, version: VERSION, ...definitionOf(catalog, checkin) };
  const text = JSON.stringify(content, null, 2);
  return {
    name: fileName(checkin.name, CHECKIN_EXTENSION),
    mimeType: CHECKIN_MIME_TYPE,
    bytes: utf8ToBytes(`${text}\n`),
  };
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new Problem('checkins.file.empty');
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Problem(text.includes(FORMAT) ? 'checkins.file.cutShort' : 'checkins.file.foreign', undefined, { cause });
  }
}

function parsed<Schema extends v.GenericSchema>(schema: Schema, content: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, content, { abortEarly: true });
  if (!result.success) throw new Problem('checkins.file.damaged', { part: v.getDotPath(result.issues[0]) ?? '' });
  return result.output;
}

/** Throws a `Problem` that says what is wrong with the file. */
export async function readCheckinFile(file: IncomingFile): Promise<CheckinDefinition> {
  if (file.size > MOST_MEGABYTES * 1e6) throw new Problem('checkins.file.tooLarge', { megabytes: MOST_MEGABYTES });
  const content = parseJson(legacyHookDecode(await file.read()));
  if (!v.is(marked, content)) throw new Problem('checkins.file.foreign');
  if (parsed(versioned, content).version > VERSION) throw new Problem('checkins.file.newer');
  const definition = parsed(definitionSchema, content);
  const part = faultIn(definition);
  if (part) throw new Problem('checkins.file.damaged', { part });
  return definition;
}
