import { readFileSync } from 'node:fs';

const source = ['targets/_shared/Snapshot.swift', 'targets/widgets/Frames.swift']
  .map((path) => readFileSync(path, 'utf8'))
  .join('');

const STRUCTS = new Map(
  [...source.matchAll(/^struct (\w+): Decodable.*?^}/gms)].map(([body, name]) => [
    name,
    [...body.matchAll(/^ {2}let (\w+): (.+)$/gm)],
  ]),
);

const PLAIN = {
  String: (value) => typeof value === 'string',
  Bool: (value) => typeof value === 'boolean',
  Int: Number.isInteger,
  Double: Number.isFinite,
  CGFloat: Number.isFinite,
};

/** Where Swift's decoder would refuse `value` as `type`, or pass over one of its fields. */
export function swiftMismatches(value, type, path = type) {
  if (value === undefined || value === null) return type.endsWith('?') ? [] : [path];
  const bare = type.replace(/\?$/, '');
  if (PLAIN[bare]) return PLAIN[bare](value) ? [] : [path];
  const [, element] = /^\[(?:String: )?(.+)]$/.exec(bare) ?? [];
  if (element) return Object.values(value).flatMap((item) => swiftMismatches(item, element, path));
  const fields = STRUCTS.get(bare);
  return [
    ...fields.flatMap(([, name, fieldType]) => swiftMismatches(value[name], fieldType, `${path}.${name}`)),
    ...Object.keys(value).filter((key) => !fields.some(([, name]) => name === key)),
  ];
}
