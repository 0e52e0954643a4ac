import type { ReactNode } from 'react';

/** React Native reports neither hardware keys nor right-clicks. */
export const KeysAndMouse = (): ReactNode => null;
