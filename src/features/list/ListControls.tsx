import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { useFieldStyles } from '../../components/fields/Field';
import { optionsOf } from '../../components/fields/SelectField';
import { Icon } from '../../components/Icon';
import { Inline, layout, Stack } from '../../components/layout';
import { Segments } from '../../components/Segments';
import { InBar, Txt } from '../../components/Txt';
import { themedStyles, usePalette } from '../../design/theme';
import { GUTTER, TOUCH } from '../../design/tokens';
import { activeFilters } from '../../domain/search/filters';
import { LIST_VIEWS } from '../../domain/search/listing';
import type { ListChoices } from './useListChoices';

const FilterButton = memo(function FilterButton({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? t('list.filtersActive', { count }) : t('list.filters')}
      onPress={() => onPress()}
      style={({ pressed }) => [field.box, styles.filters, count > 0 && styles.filtering, pressed && layout.pressed]}
    >
      <Icon name="filter" color={palette.primary} />
      {count > 0 && (
        <InBar>
          <Txt variant="strong" color="primary">
            {count}
          </Txt>
        </InBar>
      )}
    </Pressable>
  );
});

const Views = memo(function Views({ view, setView }: Pick<ListChoices, 'view' | 'setView'>): ReactElement {
  const { t } = useTranslation();
  const options = optionsOf(LIST_VIEWS, (each) => t(`list.views.${each}`));
  // It stays in sight, so it must leave room for the rows.
  return (
    <InBar>
      <Segments label={t('list.view')} options={options} value={view} onChange={setView} />
    </InBar>
  );
});

interface ListControlsProps {
  choices: ListChoices;
  onSearchFocus: () => void;
  onFilters: () => void;
}

export function ListControls({ choices, onSearchFocus, onFilters }: ListControlsProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const styles = useStyles();
  const palette = usePalette();
  const { text, setText, filter, view, setView } = choices;
  return (
    <Stack gap={10} style={[layout.capped, styles.controls]}>
      <Inline gap={8}>
        <View style={[layout.grow, styles.search]}>
          <TextInput
            role="searchbox"
            aria-label={t('list.search')}
            placeholder={t('list.search')}
            placeholderTextColor={palette.muted}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={text}
            onChangeText={setText}
            onFocus={onSearchFocus}
            style={[field.box, field.text, styles.input, text !== '' && styles.filled]}
          />
          <View style={styles.lens}>
            <Icon name="search" color={palette.muted} />
          </View>
          {text !== '' && (
            <View style={styles.clear}>
              <IconButton icon="x" name={t('list.clearSearch')} color="muted" onPress={() => setText('')} />
            </View>
          )}
        </View>
        <FilterButton count={activeFilters(filter).length} onPress={onFilters} />
      </Inline>
      <Views view={view} setView={setView} />
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  controls: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
  search: { justifyContent: 'center' },
  input: { paddingLeft: 42, borderRadius: TOUCH / 2 },
  filled: { paddingRight: TOUCH },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  filters: {
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderRadius: TOUCH / 2,
  },
  filtering: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
