import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { useFieldStyles } from '../../components/fields/Field';
import { Icon } from '../../components/Icon';
import { Inline, layout, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { GUTTER, TOUCH } from '../../design/tokens';
import { t } from '../../i18n/t';
import type { ListResult } from './useBillSearch';

interface ListControlsProps {
  text: string;
  onText: (text: string) => void;
  /** The search box has gained or lost the focus. */
  onTyping: (typing: boolean) => void;
  filterCount: number;
  page: ListResult | undefined;
  searching: boolean;
  onFilters: () => void;
  onClear: () => void;
}

function summaryOf(page: ListResult): string {
  const bills = t('counts.bills', { count: page.total });
  return page.isNear && page.total > 0 ? t('list.nearMatches', { bills }) : bills;
}

const FilterButtons = memo(function FilterButtons({
  filterCount,
  onFilters,
  onClear,
}: Pick<ListControlsProps, 'filterCount' | 'onFilters' | 'onClear'>): ReactElement {
  return (
    <Inline wrap gap={4} style={styles.buttons}>
      {filterCount > 0 && <Button kind="text" label={t('list.clear')} onPress={onClear} />}
      <Button
        kind="text"
        icon="filter"
        label={filterCount > 0 ? t('list.filtersActive', { count: filterCount }) : t('list.filters')}
        onPress={onFilters}
      />
    </Inline>
  );
});

export function ListControls({
  text,
  onText,
  onTyping,
  filterCount,
  page,
  searching,
  onFilters,
  onClear,
}: ListControlsProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const palette = usePalette();
  return (
    <Stack gap={2} style={[layout.capped, styles.controls]}>
      <View style={styles.search}>
        <TextInput
          role="searchbox"
          aria-label={t('list.search')}
          placeholder={t('list.searchHint')}
          placeholderTextColor={palette.muted}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={text}
          onChangeText={onText}
          onFocus={() => onTyping(true)}
          onBlur={() => onTyping(false)}
          style={[field.box, field.text, styles.input]}
        />
        <View style={styles.lens}>
          <Icon name="search" color={palette.muted} />
        </View>
        {text !== '' && (
          <View style={styles.clear}>
            <IconButton icon="x" name={t('list.clearSearch')} color="muted" onPress={() => onText('')} />
          </View>
        )}
      </View>
      <Inline spread gap={4}>
        <Txt color="muted" aria-live="polite">
          {searching ? t('list.searching') : page && summaryOf(page)}
        </Txt>
        <FilterButtons filterCount={filterCount} onFilters={onFilters} onClear={onClear} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 2 },
  search: { justifyContent: 'center' },
  input: { paddingLeft: 42, paddingRight: TOUCH },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  buttons: { maxWidth: '100%' },
});
