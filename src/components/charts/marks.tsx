import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Mark } from '@/lib/charts/model';

export function Marks({ marks }: { marks: readonly Mark[] }): ReactNode {
  return marks.map((mark, index) => (
    <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...mark} fill={mark.fill ?? 'none'} />
  ));
}
