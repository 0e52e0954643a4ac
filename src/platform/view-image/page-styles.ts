import { dataUriOf } from '@/platform/printer/data-uri';

async function selfContained(rule: CSSRule): Promise<string> {
  const address = rule instanceof CSSFontFaceRule && /url\("(.+?)"\)/.exec(rule.cssText)?.[1];
  return address ? rule.cssText.replace(address, await dataUriOf(address)) : rule.cssText;
}

/**
 * The page's linked style sheets and its icon font, to go with the view. The frame in which html2canvas lays the page
 * out has no service worker, so offline it could not load them.
 */
export async function pageStyles(): Promise<HTMLStyleElement> {
  const rules = [...document.styleSheets]
    .filter(({ ownerNode }) => document.head.contains(ownerNode))
    .flatMap(({ href, cssRules }) => [...cssRules].filter((rule) => href || rule instanceof CSSFontFaceRule));
  const style = document.createElement('style');
  style.textContent = (await Promise.all(rules.map(selfContained))).join('');
  return style;
}
