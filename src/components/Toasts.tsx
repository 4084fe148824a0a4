import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { themedStyles } from '../design/theme';
import { CONTENT_WIDTH, GUTTER, RADIUS } from '../design/tokens';
import { describeError } from '../i18n/problems';
import { Button, IconButton } from './Button';
import { Inline, layout } from './layout';
import { InBar, Txt } from './Txt';

interface Message {
  text: string;
  isProblem?: boolean;
  undo?: () => Promise<void>;
}

let shown = 0;

export function showToast(message: Message): void {
  const visibilityTime = message.undo || message.isProblem ? 10_000 : 4000;
  Toast.show({ type: 'message', props: { ...message, serial: (shown += 1) }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function hideToast(): void {
  Toast.hide();
}

/** Undo sleeps this long, in case it appeared under a finger that is still tapping. */
const UNDO_DELAY_MS = 400;

function Bubble({ text, isProblem, undo }: Message): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [awake, setAwake] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAwake(true), UNDO_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function onUndo(): void {
    hideToast();
    undo?.().catch((error: unknown) => showToast({ text: describeError(error), isProblem: true }));
  }

  return (
    <Inline gap={0} role={isProblem ? 'alert' : 'status'} style={[styles.bubble, isProblem && styles.problem]}>
      <Txt variant="label" numberOfLines={5} color={isProblem ? 'overdue' : 'text'} style={[layout.grow, styles.text]}>
        {text}
      </Txt>
      <InBar>{undo && <Button kind="text" label={t('actions.undo')} disabled={!awake} onPress={onUndo} />}</InBar>
      <IconButton icon="x" name={t('actions.dismiss')} color="text" onPress={hideToast} />
    </Inline>
  );
}

const CONFIG: ToastConfig = {
  message: ({ isVisible, props: { serial, ...message } }: ToastConfigParams<Message & { serial: number }>) =>
    isVisible && <Bubble key={serial} {...message} />,
};

const ABOVE_TAB_BAR = 80;
// Sliding in would cross the tab bar and swallow a tap on it.
const IN_PLACE = { type: 'timing', duration: 0 } as const;

export function Toasts(): ReactElement {
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      animationConfig={IN_PLACE}
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    width: '92%',
    maxWidth: CONTENT_WIDTH - 2 * GUTTER,
    paddingLeft: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.primary,
    backgroundColor: palette.primaryTint,
    boxShadow: '0 4px 16px #00000033',
  },
  problem: { borderColor: palette.overdue, backgroundColor: palette.overdueTint },
  text: { marginVertical: 10 },
}));
