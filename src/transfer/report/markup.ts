/** HTML that is safe to show. Only the `markup` tag makes it. */
export interface Markup {
  readonly html: string;
}

type Piece = Markup | string | number | false | null | undefined | readonly Piece[];

const isList = (piece: Piece): piece is readonly Piece[] => Array.isArray(piece);

function render(piece: Piece): string {
  if (piece === false || piece === null || piece === undefined) return '';
  if (isList(piece)) return piece.map(render).join('');
  return typeof piece === 'object'
    ? piece.html
    : String(piece).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template in which all text is escaped. Quote every attribute. */
export const markup = (strings: TemplateStringsArray, ...pieces: Piece[]): Markup => ({
  html: strings.map((text, index) => text + render(pieces[index])).join(''),
});
