import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Inline, layout } from '../components/layout';
import { themedStyles, usePalette } from '../design/theme';
import { RADIUS } from '../design/tokens';
import { TYPE } from '../design/typography';
import type { TabRoutes } from '../features/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Bills: 'file-text',
  Calendar: 'calendar',
  Statistics: 'bar-chart-2',
  Settings: 'sliders',
};

/** Below this width, labels and the add button are at their smallest. */
const NARROW = 375;

/** The add button sits in the bar, so that it never covers a bill. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const isNarrow = useWindowDimensions().width < NARROW;
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Inline gap={isNarrow ? 1 : 4} style={[layout.capped, isNarrow ? styles.narrowInner : styles.inner]}>
        <Inline gap={0} role="tablist" style={layout.grow}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabRoutes;
            const selected = index === state.index;
            const color = selected ? palette.primary : palette.muted;
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-label={t(`tabs.${name}`)}
                aria-selected={selected}
                onPress={() => navigation.navigate(name)}
                style={({ pressed }) => [styles.tab, pressed && layout.pressed]}
              >
                <View style={[styles.pill, selected && styles.selected]}>
                  <Icon name={ICONS[name]} color={color} size={22} />
                </View>
                <Text
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                  style={[styles.label, isNarrow && styles.narrowLabel, { color }]}
                >
                  {t(`tabs.${name}`)}
                </Text>
              </Pressable>
            );
          })}
        </Inline>
        <Pressable
          role="button"
          aria-label={t('bill.add')}
          onPress={() => navigation.navigate('BillForm')}
          style={({ pressed }) => [styles.add, isNarrow && styles.narrowAdd, pressed && layout.pressed]}
        >
          <Icon name="plus" color={palette.onPrimary} size={isNarrow ? 22 : 25} />
        </Pressable>
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  inner: { paddingLeft: 4, paddingRight: 8 },
  narrowInner: { paddingLeft: 1, paddingRight: 4 },
  // A tab is as wide as its label needs, and they share what is left, so that one long word fits beside short ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  pill: {
    width: 44,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: palette.primaryTint },
  // As in the system's own tab bars, labels barely grow with the text size: five must fit.
  label: { ...TYPE.label, maxWidth: '100%', paddingHorizontal: 1, fontSize: 11, lineHeight: 16 },
  narrowLabel: { fontSize: 10, letterSpacing: -0.3 },
  add: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.primary,
  },
  narrowAdd: { width: 44, height: 44 },
}));
