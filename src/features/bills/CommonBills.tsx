import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import { useHasDrawn } from '../../components/BelowFold';
import { KindDrawing } from '../../components/BillTile';
import { Inline, layout, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { themedStyles, usePalette } from '../../design/theme';
import { GUTTER, RADIUS } from '../../design/tokens';
import { COMMON_BILLS, type BillKind } from '../../domain/bill/kinds';

const NAMES = Object.keys(COMMON_BILLS) as (keyof typeof COMMON_BILLS)[];
/** As many as a phone shows before the strip is scrolled. */
const FIRST_NAMES = NAMES.slice(0, 8);

/** Two rows of chips, with the likeliest first. */
export const CommonBills = memo(function CommonBills({
  onPick,
}: {
  onPick: (title: string, kind: BillKind) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const names = useHasDrawn() ? NAMES : FIRST_NAMES;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('billForm.common')}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Stack gap={8}>
        {[0, 1].map((row) => (
          <Inline key={row} gap={8}>
            {names
              .filter((_, index) => index % 2 === row)
              .map((name) => {
                const title = t(`billForm.titles.${name}`);
                return (
                  <Pressable
                    key={name}
                    role="button"
                    onPress={() => onPick(title, COMMON_BILLS[name])}
                    style={({ pressed }) => [styles.chip, pressed && layout.pressed]}
                  >
                    <KindDrawing icon={COMMON_BILLS[name].icon} color={palette.primary} />
                    <Txt variant="label">{title}</Txt>
                  </Pressable>
                );
              })}
          </Inline>
        ))}
      </Stack>
    </ScrollView>
  );
});

const useStyles = themedStyles((palette) => ({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER },
  chip: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.fill,
  },
}));
