import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../design/theme';
import { GUTTER } from '../design/tokens';
import { IconButton } from './Button';
import { Inline, layout } from './layout';
import { RevealContext, revealIn, type Reveal } from './reveal';
import { ToastRoom } from './ToastRoom';
import { Heading, InBar } from './Txt';

/** The page, under the green band that holds `bar`. */
export function Frame({ bar, children }: { bar: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View style={styles.page}>
      <View role="banner" style={[styles.band, sides, { paddingTop: top }]}>
        <Inline gap={4} style={[layout.capped, styles.bar]}>
          <InBar>{bar}</InBar>
        </Inline>
      </View>
      {/* Android draws edge to edge, so its window no longer shrinks for the keyboard. */}
      <KeyboardAvoidingView
        role="main"
        enabled={Platform.OS === 'android'}
        behavior="padding"
        style={[layout.fill, sides]}
      >
        <View style={layout.fill}>{children}</View>
        <ToastRoom />
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps {
  title: string;
  /** A tab's own screen, which has no way back. */
  isTab?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, isTab, action, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const bar = (
    <>
      {!isTab && <IconButton icon="arrow-left" name={t('actions.back')} color="onBand" onPress={navigation.goBack} />}
      <Heading level={1} color="onBand" numberOfLines={2} style={[layout.grow, isTab && styles.tabTitle]}>
        {title}
      </Heading>
      {action}
    </>
  );
  return <Frame bar={bar}>{children}</Frame>;
}

/** Stays in sight above a `Scroll`, for what must not be missed. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <View style={[layout.capped, useStyles().pinned]}>{children}</View>;
}

export function Scroll({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback<Reveal>((views) => void revealIn(scroll.current, content.current, views), []);
  const paddingBottom = useSafeAreaInsets().bottom + 2 * GUTTER;
  return (
    <ScrollView
      ref={scroll}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={styles.tall}
    >
      <View ref={content} collapsable={false} style={[layout.capped, styles.tall, styles.content, { paddingBottom }]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  band: { backgroundColor: palette.band },
  bar: { minHeight: 60, paddingHorizontal: 8 },
  tabTitle: { paddingLeft: 8 },
  pinned: { padding: GUTTER, paddingBottom: 4 },
  tall: { flexGrow: 1 },
  content: { padding: GUTTER, gap: 20 },
}));
