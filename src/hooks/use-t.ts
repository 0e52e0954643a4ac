import { use } from 'react';

import { TranslateContext } from '@/context/language';
import type { Translate } from '@/lib/text/problem';

export const useT = (): Translate => use(TranslateContext);
