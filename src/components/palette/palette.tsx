import { useEffect, useEffectEvent, useId, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, ScrollView, View, type Role } from 'react-native';

import { FailureBanner, Icon, IconButton, Row, Text } from '@/components/ui';
import { Input } from '@/components/ui/input';
import { textSize } from '@/constants/text-size';
import { SPACE } from '@/constants/tokens';
import { reportClosing, reportUnchanged } from '@/context/dialogs';
import { useLayout } from '@/context/layout';
import { themedStyles, useT, useTheme } from '@/hooks';
import { goBack } from '@/operations/navigation';

import { PaletteFoot } from './palette-foot';
import { PaletteFrame } from './palette-frame';
import { PaletteRow } from './palette-row';
import { useAnswers } from './use-answers';
import { useChoosing } from './use-choosing';

// React Native has no such role of its own.
const LISTBOX = Platform.select({ web: 'listbox', default: 'list' }) as Role;

/** One box that finds anything, runs any command, makes a tracker from a phrase and logs from a line. */
export function Palette(): ReactNode {
  const t = useT();
  const { narrow } = useLayout();
  const styles = useStyles();
  const theme = useTheme();
  const listId = useId();
  const list = useRef<ScrollView>(null);
  const [line, setLine] = useState('');
  const [pointedId, setPointedId] = useState<string>();
  const { groups, settled, failure } = useAnswers(line);
  const choose = useChoosing();

  const items = groups.flatMap((group) => group.items);
  const active = items.find(({ id }) => id === pointedId) ?? (groups[0]?.asks ? undefined : items.at(0));

  // If Enter is pressed before all results are in, wait for them so that it picks the best one.
  const entered = useRef(false);
  const submit = (): void => {
    entered.current = !settled;
    if (!settled || (active && active.problem === undefined)) reportClosing();
    else reportUnchanged();
    if (!settled) return;
    if (active) void choose(active);
    else setPointedId(items.at(0)?.id);
  };
  const catchUp = useEffectEvent(() => entered.current && submit());
  useEffect(() => void (settled && catchUp()), [settled]);

  const type = (text: string): void => {
    entered.current = false;
    reportUnchanged();
    setLine(text);
    setPointedId(undefined);
    list.current?.scrollTo({ y: 0, animated: false });
  };

  const moveWithArrows = (event: KeyboardEvent<HTMLElement>): void => {
    if ((event.key !== 'ArrowDown' && event.key !== 'ArrowUp') || event.nativeEvent.isComposing) return;
    event.preventDefault();
    const from = active ? items.indexOf(active) : -1;
    const to = event.key === 'ArrowDown' ? (from + 1) % items.length : (from > 0 ? from : items.length) - 1;
    setPointedId(items[to]?.id);
    if (to === 0) list.current?.scrollTo({ y: 0, animated: false });
    else event.currentTarget.querySelectorAll('[role=option]')[to]?.scrollIntoView({ block: 'nearest' });
  };

  return (
    <PaletteFrame label={t('palette.title')} onKey={moveWithArrows}>
      <Row gap="md" style={styles.box}>
        <Icon name="search" color={theme.faint} />
        <Input
          role="combobox"
          label={t('palette.title')}
          aria-autocomplete="list"
          aria-expanded={items.length > 0}
          aria-controls={items.length > 0 ? listId : undefined}
          aria-activedescendant={active && listId + active.id}
          placeholder={t(narrow ? 'palette.title' : 'palette.placeholder')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          value={line}
          onChangeText={type}
          onSubmitEditing={submit}
          style={styles.input}
        />
        <IconButton icon="close" label={t('common.close')} onPress={() => goBack()} />
      </Row>
      {failure && (
        <View style={styles.list}>
          <FailureBanner failure={failure} />
        </View>
      )}
      {items.length > 0 && (
        <ScrollView
          ref={list}
          id={listId}
          role={LISTBOX}
          aria-label={t('palette.results')}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.list}
        >
          {groups.map(({ title, items: members }) => (
            <View key={title} role="group" aria-label={title}>
              <Text variant="caps" style={styles.group}>
                {title}
              </Text>
              {members.map((item) => (
                <PaletteRow
                  key={item.id}
                  id={listId + item.id}
                  item={item}
                  active={item === active}
                  onPoint={setPointedId}
                  onChoose={choose}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      )}
      {items.length === 0 && settled && (
        <Text role="status" tone="faint" center style={styles.nothing}>
          {t('common.noMatches')}
        </Text>
      )}
      <PaletteFoot />
    </PaletteFrame>
  );
}

const useStyles = themedStyles((theme) => ({
  box: { paddingLeft: SPACE.lg + SPACE.xs, paddingRight: SPACE.sm, borderBottomWidth: 1, borderColor: theme.line },
  input: { flex: 1, minHeight: 56, ...textSize(17) },
  list: { padding: SPACE.sm, paddingTop: SPACE.xs },
  group: { paddingHorizontal: SPACE.md - 2, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  nothing: { padding: SPACE.xl },
}));
