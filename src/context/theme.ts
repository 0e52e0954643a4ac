import { createContext } from 'react';

import type { Theme } from '@/lib/theme/palette';

export const ThemeContext = createContext<Theme | null>(null);
