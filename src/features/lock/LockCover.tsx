import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Heading, Txt } from '../../components/Txt';
import { useAppFonts } from '../../components/useAppFonts';
import { themedStyles, usePalette } from '../../design/theme';

/** Lies above the sheets, pickers and previews that have a window or controller of their own. */
function Topmost({ children }: { children: ReactNode }): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}

/** Without `onUnlock` it is only the plain face that the app switcher shows. */
export function LockCover({ onUnlock }: { onUnlock?: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  // At launch this is drawn before anything else, and a phone does not redraw text when its font arrives.
  const fontsSettled = useAppFonts();
  if (!onUnlock || !fontsSettled) return <View style={[StyleSheet.absoluteFill, styles.cover]} />;

  return (
    <Topmost>
      <ScrollView style={[StyleSheet.absoluteFill, styles.cover]} contentContainerStyle={styles.content}>
        <Icon name="lock" color={palette.onBand} size={48} />
        <Heading level={1} color="onBand" style={layout.centered}>
          {t('lock.locked')}
        </Heading>
        <Txt color="onBand" style={layout.centered}>
          {t('lock.howToUnlock')}
        </Txt>
        <Button kind="tonal" icon="unlock" label={t('lock.unlock')} onPress={onUnlock} style={styles.button} />
      </ScrollView>
    </Topmost>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: { backgroundColor: palette.band },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 32,
    paddingVertical: 64,
  },
  button: { minWidth: 200, marginTop: 20, borderWidth: 1, borderColor: palette.primary },
}));
