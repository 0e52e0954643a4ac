import { strToU8, zipSync } from 'fflate';

const NAMESPACE = 'http://schemas.openxmlformats.org';
const RELATIONS = `${NAMESPACE}/officeDocument/2006/relationships`;
const SERIAL_OF_1970 = 25_569;
const DAYS_TO_1904 = 1462;
/** Excel's own formats for a plain number, a date, a date with its time, a time, and hours past 24. */
const FORMATS = [0, 14, 22, 20, 46];
const FIRST_CUSTOM_FORMAT = 164;

export const dateCell = (iso) => ({
  days: Date.parse(iso.includes('T') ? `${iso}Z` : iso) / 86_400_000,
  style: iso.includes('T') ? 2 : 1,
});
export const timeCell = (hours, minutes, seconds = 0) => ({
  serial: (hours + minutes / 60 + seconds / 3600) / 24,
  style: hours < 24 ? 3 : 4,
});

/** A number in one of the `formats` that its workbook is given. */
export const formattedCell = (serial, format) => ({ serial, style: FORMATS.length + format });

/** An .xlsx file with these rows in each named sheet. A format is the id of one of Excel's own, or a code. */
export function workbookOf(sheets, { from1904 = false, formats = [] } = {}) {
  const strings = [];
  const formatIds = formats.map((format, index) => (typeof format === 'number' ? format : FIRST_CUSTOM_FORMAT + index));
  const codes = formats.map((code, index) =>
    typeof code === 'number'
      ? ''
      : `<numFmt numFmtId="${formatIds[index]}" formatCode="${code.replaceAll('"', '&quot;')}"/>`,
  );
  const styles = [...FORMATS, ...formatIds].map((id) => `<xf numFmtId="${id}"/>`);
  function cellXml(cell, column, line) {
    const start = `<c r="${String.fromCharCode(65 + column)}${line}"`;
    if (cell === null) return `${start}/>`;
    if (typeof cell === 'string') return `${start} t="s"><v>${strings.push(cell) - 1}</v></c>`;
    if (typeof cell !== 'object')
      return `${start}${typeof cell === 'boolean' ? ' t="b"' : ''}><v>${Number(cell)}</v></c>`;
    return `${start} s="${cell.style}"><v>${cell.serial ?? cell.days + SERIAL_OF_1970 - (from1904 ? DAYS_TO_1904 : 0)}</v></c>`;
  }
  const rowXml = (cells, index) =>
    `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, column, index + 1)).join('')}</row>`;
  const part = (tag, content) =>
    strToU8(
      `<?xml version="1.0" encoding="UTF-8"?><${tag} xmlns="${NAMESPACE}/spreadsheetml/2006/main" xmlns:r="${RELATIONS}">${content}</${tag}>`,
    );
  const names = Object.keys(sheets);
  const eachSheet = (xmlOf) => names.map((name, index) => xmlOf(index + 1, name)).join('');
  const worksheets = names.map((name, index) => [
    `xl/worksheets/sheet${index + 1}.xml`,
    part('worksheet', `<sheetData>${sheets[name].map(rowXml).join('')}</sheetData>`),
  ]);
  return zipSync({
    'xl/workbook.xml': part(
      'workbook',
      `<workbookPr date1904="${Number(from1904)}"/><sheets>${eachSheet((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets>`,
    ),
    'xl/_rels/workbook.xml.rels': part(
      'Relationships',
      eachSheet(
        (id) => `<Relationship Id="rId${id}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
      ),
    ),
    'xl/styles.xml': part('styleSheet', `<numFmts>${codes.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs>`),
    'xl/sharedStrings.xml': part('sst', strings.map((text) => `<si><t>${text}</t></si>`).join('')),
    ...Object.fromEntries(worksheets),
  });
}
