import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Touchable, type IconName } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useT } from '@/hooks';
import type { ExtraKind } from '@/lib/attachments/extras';
import type { Translate } from '@/lib/text/problem';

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

/** What an entry holds, as small icons in its row. `onOpen` is for rows that a click only selects. */
export function ExtraIcons({ kinds, onOpen }: { kinds: readonly ExtraKind[]; onOpen?(): void }): ReactNode {
  const t = useT();
  const names = nameExtras(t, kinds).join(', ');
  const icons = inOrder(kinds).map((kind) => <Icon key={kind} name={ICONS[kind]} size={15} />);
  if (!onOpen) return <Row gap="xs">{icons}</Row>;
  return (
    <Touchable
      tooltip
      label={t('attachments.open', { kinds: names })}
      tabIndex={-1}
      onPress={onOpen}
      style={styles.button}
    >
      {icons}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: SPACE.xs,
    maxWidth: '100%',
    overflow: 'hidden',
    padding: SPACE.xs,
    marginHorizontal: -SPACE.xs,
    borderRadius: RADIUS.xs,
  },
});
