import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { useT } from '@/hooks/use-t';
import type { ExtraKind } from '@/lib/attachments/extras';
import type { Translate } from '@/lib/problem';

const ICONS: Record<ExtraKind, IconName> = {
  photo: 'image-outline',
  voice: 'mic-outline',
  text: 'document-text-outline',
  link: 'link-outline',
  place: 'location-outline',
  weather: 'partly-sunny-outline',
  calendarNote: 'calendar-outline',
};

const inOrder = (kinds: readonly ExtraKind[]): ExtraKind[] =>
  (Object.keys(ICONS) as ExtraKind[]).filter((kind) => kinds.includes(kind));

export const nameExtras = (t: Translate, kinds: readonly ExtraKind[]): string[] =>
  inOrder(kinds).map((kind) => t(`attachments.kinds.${kind}`));

/** What an entry holds, as small icons in its row. */
export function ExtraIcons({ kinds }: { kinds: readonly ExtraKind[] }): ReactNode {
  const t = useT();
  return (
    <Row gap="xs" role="img" aria-label={nameExtras(t, kinds).join(', ')} dataSet={{ tooltip: '' }}>
      {inOrder(kinds).map((kind) => (
        <Icon key={kind} name={ICONS[kind]} size={15} />
      ))}
    </Row>
  );
}
