import { useState, type ReactNode } from 'react';

import { Button, Column, Icon, RadioGroup, radioProps, Row, Touchable } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Swatches } from '@/components/ui/swatches';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { ICON_FAMILIES, type TrackerIcon } from '@/constants/tracker-icons';
import { useLayout } from '@/context/layout';
import { themedStyles, useT, useTheme } from '@/hooks';

interface Look {
  icon: string;
  color: string;
}

interface LookPickerProps extends Look {
  onChange(look: Partial<Look>): void;
}

const familyOf = (icon: string): readonly TrackerIcon[] =>
  ICON_FAMILIES.find((family) => family.some((member) => member === icon)) ?? ICON_FAMILIES[0];

function Icons({ icons, icon, color, onChange }: LookPickerProps & { icons: readonly TrackerIcon[] }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { dense } = useLayout();
  const accent = useTheme().accent(color);
  const chosen = icons.indexOf(icon as TrackerIcon);
  return (
    <RadioGroup label={t('editor.icon')} style={styles.grid}>
      {icons.map((name, index) => (
        <Touchable
          key={name}
          label={t(`editor.icons.${name}`)}
          {...radioProps(index, chosen)}
          pressedScale={0.9}
          onPress={() => onChange({ icon: name })}
          style={[
            styles.tile,
            dense && styles.dense,
            index === chosen && { backgroundColor: accent.wash, borderColor: accent.graphic },
          ]}
        >
          <Icon name={name} color={index === chosen ? accent.graphic : undefined} />
        </Touchable>
      ))}
    </RadioGroup>
  );
}

/** Shows the icons in the current icon's family, and a button to browse the rest. */
export function IconPicker({ icon, color, onChange }: LookPickerProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { dense, narrow } = useLayout();
  const [browsing, setBrowsing] = useState(false);
  const close = (): void => setBrowsing(false);
  const look = { icon, color, onChange };
  const family = familyOf(icon);
  return (
    <>
      <Row gap="sm" top>
        <Icons
          {...look}
          icons={narrow ? family.filter((name) => name !== family.findLast((other) => other !== icon)) : family}
        />
        <Touchable
          label={t('editor.moreIcons')}
          aria-haspopup="dialog"
          onPress={() => setBrowsing(true)}
          style={[styles.tile, dense && styles.dense]}
        >
          <Icon name="ellipsis-horizontal" />
        </Touchable>
      </Row>
      {browsing && (
        <Sheet
          title={t('editor.icon')}
          width={596}
          onClose={close}
          footer={<Button kind="main" label={t('common.done')} onPress={close} />}
        >
          <Icons {...look} icons={ICON_FAMILIES.flat()} />
        </Sheet>
      )}
    </>
  );
}

const SWATCHES_A_ROW = 6;

export function LookPicker(look: LookPickerProps): ReactNode {
  const t = useT();
  return (
    <Section title={t('editor.look')}>
      <IconPicker {...look} />
      <Column style={{ maxWidth: SWATCHES_A_ROW * (TOUCH_TARGET + SPACE.sm) - SPACE.lg }}>
        <Swatches label={t('editor.color')} value={look.color} onChange={(color) => look.onChange({ color })} />
      </Column>
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACE.sm },
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.inset,
  },
  dense: { width: 38, height: 38 },
}));
