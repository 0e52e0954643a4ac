import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { Card, Column, Mark, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/language';
import type { Picture } from '@/context/pictures';
import { themedStyles, useCalendar } from '@/hooks';
import { formatDay } from '@/lib/time/format';

const USUAL_WIDTH = 552;

interface PictureFrameProps extends Pick<ViewProps, 'onLayout'> {
  picture: Picture;
  ref: Ref<View>;
}

/** What a shared image shows: the title and period, the view, and the day it was made. */
export function PictureFrame({ picture, ...view }: PictureFrameProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { today } = useCalendar();
  const { title, subtitle, content, selfTitled, onPage, width = USUAL_WIDTH } = picture;
  return (
    <View {...view} collapsable={false} style={[styles.frame, { width: width + 2 * SPACE.xl }]}>
      {!selfTitled && (
        <Column>
          <Text variant="heading">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="medium" tone="faint">
              {subtitle}
            </Text>
          )}
        </Column>
      )}
      {onPage ? content : <Card>{content}</Card>}
      <Row gap="sm">
        <Mark size={20} />
        <Text variant="label" tone="supporting" fill>
          Notchbook
        </Text>
        <Text variant="fine">{formatDay(today, 'shortWithYear', locale)}</Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { gap: SPACE.lg, padding: SPACE.xl, backgroundColor: theme.page },
}));
