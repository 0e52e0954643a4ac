import { fold } from '@/lib/text/names';

import { bracketedIn } from '../cells/cells';

/** A header without its case, accents, spaces or signs. */
export const headerKey = (header: string): string => fold(header.normalize('NFKC')).replace(/[^a-z\d]/g, '');

/** The same, without what it has in brackets. */
export function bareKey(header: string): string {
  const text = header.normalize('NFKC');
  return headerKey(bracketedIn(text) === undefined ? text : text.replace(/[([][^([]*$/, ''));
}

/** What a header's key may name. A column's cells have the last word. */
export const NAMES = {
  date: /date|fecha|timestamp|marca(?:detiempo|temporal)|^(?:day|dia|when|cuando|time|createdat|datum|data)$/,
  tracker: /^(?:tracker(?:name)?|seguimiento|rastreador|featurename)$/,
  /** These name what is measured, as long as one column holds all the numbers. */
  subject: /^(?:nombredel?)?(?:metric|metrica|habit|habito|variable|measure|measurement|medida)(?:name|type)?$/,
  label: /^(?:name|nombre|type|tipo)$/,
  value: /^(?:value|valor)$/,
  amount: /^(?:amount|cantidad|quantity)$/,
  /** These are money where their cells have cents. */
  ledger: /^(?:amount|debit|credit|paidin|paidout|withdrawals?|monto|debe|haber|cargos?)$/,
  /** These say nothing of what was measured. */
  anything:
    /^(?:values?|valor|amount|cantidad|quantity|qty|count|total|number|numero|result|resultado|done|hecho|data)$/,
  category: /categor|type|tipo|exercise|ejercicio|activit|actividad|shop|store|tienda|account|cuenta$|project|proyecto/,
  unit: /^(?:units?|unidad|unidades)$/,
  currency: /^(?:currency|moneda|divisa)$/,
  time: /^(?:time|hora|timeofday|starttime|horadeinicio|hour|measurementtime|horadeldia)$/,
  month: /^(?:month|mes)$/,
  year: /^(?:year|ano)$/,
  offset: /^(?:utcoffset|offset|timezone|zonahoraria)$/,
  note: /notes?$|^(?:notas?|(?:note|comment)text|comments?|comentarios?|remarks|observaciones|memo|descrip(?:t|c)ion|concepto)$/,
  dayCount: /^(?:day|dia)$/,
  calendar: /^(?:weekday|dayofweek|diadelasemana|week|weeknumber|semana|month|mes|year|ano)$/,
  coordinate: /^(?:lat|lon|lng|long|latitude|longitude|latitud|longitud)$/,
} as const;

/** "ID", "Order #", "logId" or "Set order". */
export const namesAnId = (header: string): boolean =>
  /(?:^|[\s_])(?:id|uuid|#)$|^(?:no\.|n[º°]|index|set[ _](?:order|index|number))$/i.test(header) ||
  /[a-z]I[dD]$/.test(header);

const isDateHeader = (cell: string): boolean => NAMES.date.test(bareKey(cell));

export const namesADate = ({ cells }: { cells: readonly string[] }): boolean => cells.some(isDateHeader);

/** Scores a row as a possible header, by how many of the essential columns it names. */
export function countKnownHeaders(cells: readonly string[]): number {
  const names = (...patterns: RegExp[]): boolean =>
    cells.some((cell) => patterns.some((one) => one.test(bareKey(cell))));
  const isLong = names(NAMES.tracker, NAMES.subject, NAMES.label) && names(NAMES.value, NAMES.amount);
  return Number(namesADate({ cells })) + Number(isLong);
}
