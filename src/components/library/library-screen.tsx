import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWidth } from '@/components/charts/use-width';
import { WIDEST_PAGE } from '@/components/trackers/tracker-detail';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  Icon,
  IconButton,
  RadioGroup,
  radioProps,
  Row,
  Screen,
} from '@/components/ui';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext, useTheme } from '@/hooks';
import { widthOfSpan } from '@/lib/dashboard/grid';
import { CATEGORIES, inLanguage, searchLibrary, TEMPLATES, type Category } from '@/lib/library';

import { TemplateCard } from './template-card';

const NARROWEST_CARD = 300;
const FILTERS = [undefined, ...CATEGORIES];

function CategoryChips({ chosen, onChange }: { chosen?: Category; onChange(category?: Category): void }): ReactNode {
  const theme = useTheme();
  const { t, locale } = useFormatContext();
  const { wide, gutter } = useLayout();
  const chips = (
    <RadioGroup label={t('library.category')} style={[styles.chips, wide && styles.wrapped]}>
      {FILTERS.map((category, index) => (
        <Chip
          key={index}
          {...radioProps(index, FILTERS.indexOf(chosen))}
          text={category ? inLanguage(category.name, locale.language) : t('library.all')}
          icon={category?.icon}
          accent={category === chosen ? theme.tint : undefined}
          onPress={() => onChange(category)}
        />
      ))}
    </RadioGroup>
  );
  if (wide) return chips;
  return (
    <View style={{ marginHorizontal: -gutter }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: gutter }}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

export function LibraryScreen(): ReactNode {
  const { t, locale } = useFormatContext();
  const { wide, textScale } = useLayout();
  const [width, measured] = useWidth();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Category>();
  const found = searchLibrary(chosen ? [chosen] : CATEGORIES, search, locale.language);
  const columns = Math.max(1, Math.floor(width / textScale / NARROWEST_CARD));

  // A search looks everywhere, so that a chosen category hides no match.
  const searchFor = (text: string): void => {
    setSearch(text);
    setChosen(undefined);
  };

  return (
    <Screen
      title={t('common.pages.library')}
      summary={t('library.summary', { count: TEMPLATES.length })}
      back={wide ? undefined : '/checkins'}
      maxWidth={WIDEST_PAGE}
    >
      <Column gap="sm">
        <TextField
          hideLabel
          label={t('library.search')}
          placeholder={t('library.search')}
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon name="search" size={18} />}
          trailing={
            search !== '' && (
              <IconButton
                icon="close"
                label={t('library.clearSearch')}
                onPress={() => searchFor('')}
                style={styles.clear}
              />
            )
          }
          value={search}
          onChangeText={searchFor}
        />
        <CategoryChips chosen={chosen} onChange={setChosen} />
      </Column>
      <Column {...measured} gap="xl">
        {width > 0 &&
          found.map(({ name, color, templates }) => (
            <Section key={color} title={inLanguage(name, locale.language)}>
              <Row wrap gap="md" style={styles.grid}>
                {templates.map((template) => (
                  <TemplateCard
                    key={template.id}
                    template={template}
                    color={color}
                    width={widthOfSpan(1, columns, width, SPACE.md)}
                  />
                ))}
              </Row>
            </Section>
          ))}
      </Column>
      {found.length === 0 && (
        <EmptyState
          compact
          icon="search-outline"
          title={t('library.noMatch', { search: search.trim() })}
          text={t('library.noMatchText')}
        >
          <Button icon="add" label={t('checkins.new')} onPress={() => router.push('/new-checkin')} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.xs },
  wrapped: { flexWrap: 'wrap' },
  clear: { marginRight: -SPACE.sm },
  grid: { alignItems: 'stretch' },
});
