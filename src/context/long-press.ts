import { createContext } from 'react';

/** A press goes to the innermost pressable view, so each one inside an item passes a long press on to this. */
export const LongPressContext = createContext<(() => void) | undefined>(undefined);
