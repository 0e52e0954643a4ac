import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useWidth } from '@/components/charts/use-width';
import { useAtlas } from '@/components/map/use-atlas';
import { Button, Card, Column, Loaded, Text } from '@/components/ui';
import { SelectField } from '@/components/ui/select-field';
import { glyph } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { notify, notifyFailure } from '@/context/notices';
import { themedStyles, useCalendar, useFormatContext, useLiveQuery, useOverviews, useTheme } from '@/hooks';
import { findSubject, subjectsOf, type SubjectWithTrackers, type WidgetKind } from '@/lib/surfaces/subjects';
import { WIDGET_RADIUS, WIDGET_SIZES, type WidgetSize } from '@/lib/surfaces/tree';
import { mix } from '@/lib/theme/contrast';
import { widgetQuery } from '@/runtime/widgets/load-widget';

import { WidgetView } from './widget-view';

interface WidgetProps {
  kind: WidgetKind;
  size: WidgetSize;
}

function Preview({ kind, size, subject }: WidgetProps & { subject: SubjectWithTrackers | undefined }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormatContext();
  const calendar = useCalendar();
  const [width, measured] = useWidth();
  const live = useLiveQuery(widgetQuery(kind, subject, calendar));
  const widget = live.last?.data;
  const atlas = useAtlas(widget?.needsAtlas === true);
  const isReady = widget && (atlas.data || !widget.needsAtlas) && width > 0;
  const layout = isReady ? widget.layout({ ...format, theme, calendar, size, glyph }, atlas.data) : undefined;

  return (
    <View {...measured} style={styles.wallpaper}>
      <Loaded
        live={{ ...(widget?.needsAtlas && atlas.error ? atlas : live), data: layout }}
        loading={<View style={[styles.loading, WIDGET_SIZES.small]} />}
      >
        {(loaded) => <WidgetView layout={loaded} size={size} room={width - 2 * SPACE.md} />}
      </Loaded>
    </View>
  );
}

/** One kind of widget, drawn from the user's own data. */
export function WidgetCard({ kind, size }: WidgetProps): ReactNode {
  const styles = useStyles();
  const format = useFormatContext();
  const { t } = format;
  const offerWidget = useServices().surfaces?.offerWidget;
  const [subjectId, setSubjectId] = useState<string | null>(null);
  const subjects = subjectsOf(format, kind);
  const overviews = useOverviews().data;
  const hasEntries = ({ trackers }: SubjectWithTrackers): boolean =>
    trackers.length === 0 || trackers.some(({ id }) => overviews?.get(id)?.latest);
  const subject = (subjectId === null ? subjects.find(hasEntries) : findSubject(subjects, subjectId)) ?? subjects.at(0);
  const name = t(`widgets.kinds.${kind}.name`);
  const add = (): void =>
    void offerWidget?.(kind, subject?.id).then(
      (offered) => offered || notify({ text: t('widgets.gallery.addByHand') }),
      notifyFailure,
    );

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Preview kind={kind} size={size} subject={subject} />
      <Column gap="md" style={styles.foot}>
        <Column>
          <Text variant="subheading" level={3}>
            {name}
          </Text>
          <Text variant="small" tone="supporting">
            {t(`widgets.kinds.${kind}.text`)}
          </Text>
        </Column>
        {subjects.length > 1 && (
          <SelectField
            hideLabel
            label={t('widgets.gallery.previewWith')}
            choices={subjects.map((one) => ({ value: one.id, label: one.name }))}
            value={subject?.id}
            onChange={setSubjectId}
          />
        )}
        {offerWidget && (
          <Button
            icon="add"
            label={t('widgets.gallery.add')}
            spokenLabel={`${t('widgets.gallery.add')}: ${name}`}
            onPress={add}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    alignSelf: 'stretch',
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  wallpaper: {
    height: WIDGET_SIZES.small.height + 2 * SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: mix(theme.inset, theme.tint.fill, theme.dark ? 0.22 : 0.14),
  },
  loading: { borderRadius: WIDGET_RADIUS, backgroundColor: theme.card, opacity: 0.5 },
  foot: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
}));
