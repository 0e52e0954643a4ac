import { Problem } from '@/lib/text/problem';

const WEB_PAGE = /<(!doctype\s+)?html[\s>]/i;

/** Reads JSON or XML into a tree, whatever the server says it is. XML entities are never expanded. */
export async function readDocument(body: string): Promise<unknown> {
  const text = body.trim();
  const isMarkup = text.startsWith('<');
  if (isMarkup && WEB_PAGE.test(text.slice(0, 200))) throw new Problem('sources.problem.webPage');
  const xml = isMarkup && (await import('fast-xml-parser'));
  try {
    if (!xml) return JSON.parse(text);
    const parser = new xml.XMLParser({
      processEntities: false,
      ignoreAttributes: false,
      attributeNamePrefix: '@',
      ignoreDeclaration: true,
      ignorePiTags: true,
      parseTagValue: false,
    });
    // Without validation, a document that was cut short would give part of a number.
    return parser.parse(text, true);
  } catch (cause) {
    throw new Problem('sources.problem.unreadable', undefined, { cause });
  }
}
