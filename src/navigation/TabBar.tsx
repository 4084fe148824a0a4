import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { FAB } from 'react-native-paper';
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

/** The add button sits in the bar, so that it never covers a bill. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Inline gap={4} style={[layout.capped, styles.inner]}>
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
                  style={[styles.label, { color }]}
                >
                  {t(`tabs.${name}`)}
                </Text>
              </Pressable>
            );
          })}
        </Inline>
        <FAB
          mode="flat"
          animated={false}
          customSize={52}
          accessibilityLabel={t('bill.add')}
          icon={({ size }) => <Icon name="plus" color={palette.onPrimary} size={size} />}
          onPress={() => navigation.navigate('BillForm')}
          style={styles.add}
        />
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  inner: { paddingRight: 10 },
  tab: { flex: 1, minHeight: 68, alignItems: 'center', justifyContent: 'center', gap: 3 },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: palette.primaryTint },
  // As in the system's own tab bars, labels barely grow with the text size: four must fit.
  label: { ...TYPE.label, fontSize: 12, lineHeight: 16 },
  add: { borderRadius: RADIUS.card, backgroundColor: palette.primary },
}));
