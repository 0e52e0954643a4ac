export const PHONE_LOG_LINK = 'notchbook://log';

const LOG_LINK = /^(?:(?:web\+)?notchbook:\/{2,3}|#)log\/?(?:\?(.*))?$/is;

/** The query of a log link, or null for any other address. A "#" in it is text, as in a colour. */
export function logQueryIn(address: string): string | null {
  const match = LOG_LINK.exec(address);
  return match && (match[1] ?? '');
}

/** The desktop's link is "#log?…", or a whole escaped `web+notchbook:` link that the browser put after the "#". */
export function logQueryInFragment(fragment: string): string | null {
  const [unescaped = ''] = new URLSearchParams(fragment.slice(1)).keys();
  return logQueryIn(fragment) ?? logQueryIn(unescaped);
}

type LinkFields = Partial<Record<'tracker' | 'value' | 'secret', string>>;

export const linkQuery = (fields: LinkFields): string =>
  Object.entries(fields)
    .flatMap(([name, text]) => (text ? `${name}=${encodeURIComponent(text)}` : []))
    .join('&');
