export interface Row {
  /** The file's own line, where the row starts. */
  line: number;
  /** Trimmed. */
  cells: string[];
  /** It opens a quote that nothing closes. */
  broken?: boolean;
}

/** The cells of a text file, or of one sheet of a workbook. */
export interface Sheet {
  /** Empty for a text file. */
  name: string;
  fileName: string;
  lineCount: number;
  /** The rows that aren't blank, a few at a time. */
  rows(): Iterable<Row[]>;
}

export const filledIn = ({ cells }: Row): string[] => cells.filter(Boolean);
