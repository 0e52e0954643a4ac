import { holdsRightToLeft } from '@/lib/text/direction';

const BRACKET = /[()[\]{}<>«»]/g;
const CLOSING = /[)\]}>»]/;

const rightToLeftTexts = (view: HTMLElement): Text[] =>
  [...view.querySelectorAll(':not(svg *)')]
    .flatMap((element) => [...element.childNodes])
    .filter((node): node is Text => node instanceof Text && holdsRightToLeft(node.data));

function leftOf(text: Text, index: number): number {
  const range = new Range();
  range.setStart(text, index);
  range.setEnd(text, index + 1);
  return range.getBoundingClientRect().left;
}

/** The indexes of brackets that the browser has mirrored, detected by which side their contents are on. */
function mirroredBrackets(text: Text): number[] {
  return [...text.data.matchAll(BRACKET)].flatMap(({ 0: bracket, index }) => {
    const first = CLOSING.test(bracket) ? index - 1 : index;
    return first >= 0 && first + 1 < text.length && leftOf(text, first + 1) < leftOf(text, first) ? index : [];
  });
}

/**
 * html2canvas draws a word letter by letter if it is spaced out or touches a direction mark, which tears Arabic apart,
 * and turns a bracket around only in a right-to-left element. The view must be laid out already.
 */
export function prepareRightToLeft(view: HTMLElement): void {
  for (const text of rightToLeftTexts(view)) {
    text.parentElement!.style.letterSpacing = '0';
    for (const index of mirroredBrackets(text).reverse()) {
      const bracket = text.splitText(index);
      bracket.splitText(1);
      const turned = document.createElement('span');
      turned.style.direction = 'rtl';
      bracket.replaceWith(turned);
      turned.append(bracket);
    }
  }
  for (const text of rightToLeftTexts(view)) text.replaceWith(...text.data.split(/(\p{Bidi_Control}+)/u));
}
