import type { ReactNode } from 'react';

// Dialogs, menus and tooltips lie beside the app in the page. What is invisible can't be found, copied or printed.
const ALL_BUT_LOCK = 'body > :not([data-over-lock])';
const RULE = `${ALL_BUT_LOCK}, ${ALL_BUT_LOCK} * { visibility: hidden !important }`;

export function Concealer({ concealed, children }: { concealed: boolean; children: ReactNode }): ReactNode {
  return (
    <>
      {concealed && <style>{RULE}</style>}
      {children}
    </>
  );
}
