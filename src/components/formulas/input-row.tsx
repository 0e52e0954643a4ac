import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Figure } from '@/components/ui';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useTheme } from '@/hooks';
import type { InputReading } from '@/lib/formulas/headline';
import { describeInput } from '@/lib/formulas/inputs';

interface InputRowProps extends Pick<ListRowProps, 'detail' | 'style'> {
  input: InputReading;
  onOpen?(trackerId: string): void;
}

export function InputRow({ input, detail, style, onOpen }: InputRowProps): ReactNode {
  const format = useFormatContext();
  const theme = useTheme();
  const { narrow } = useLayout();
  const { name, value, when } = describeInput(format, input, useCalendar());
  const tracker = format.catalog.trackerById.get(input.reference.trackerId);
  const opens = onOpen && tracker?.deletedAt === null;
  return (
    <ListRow
      icon={tracker?.icon ?? 'help-circle'}
      color={tracker?.color ?? theme.faint}
      title={name}
      detail={detail ?? when}
      stacks
      trailing={<Figure parts={value} numberOfLines={2} style={!narrow && styles.value} />}
      onPress={opens ? () => onOpen(tracker.id) : undefined}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%', textAlign: 'right' } });
