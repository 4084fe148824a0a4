import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { themedStyles } from '../design/theme';
import { CONTENT_WIDTH, GUTTER, RADIUS } from '../design/tokens';
import { describeError } from '../i18n/problems';
import { t } from '../i18n/t';
import { logFailure } from '../log/log';
import { Button, IconButton } from './Button';
import { Inline, layout } from './layout';
import { spendTap } from './taps/TapGuard';
import { ToastSeat } from './ToastRoom';
import { InBar, Txt } from './Txt';

interface Message {
  text: string;
  isProblem?: boolean;
  undo?: () => Promise<void>;
  /** Called once, when Undo is no longer offered and is not running. */
  onUndoPassed?: () => void;
}

let shown = 0;
let onUndoPassed: Message['onUndoPassed'];

function withdrawUndo(): void {
  onUndoPassed?.();
  onUndoPassed = undefined;
}

export function showToast(message: Message): void {
  withdrawUndo();
  onUndoPassed = message.onUndoPassed;
  spendTap();
  const visibilityTime = message.undo || message.isProblem ? 10_000 : 4000;
  Toast.show({ type: 'message', props: { ...message, serial: (shown += 1) }, visibilityTime, onHide: withdrawUndo });
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function hideToast(): void {
  Toast.hide();
}

async function takeUndo(message: Message): Promise<void> {
  onUndoPassed = undefined;
  hideToast();
  try {
    await message.undo?.();
  } catch (error) {
    logFailure('undo', error);
    showToast({ text: describeError(error), isProblem: true });
  }
  message.onUndoPassed?.();
}

function Bubble(message: Message): ReactElement {
  const styles = useStyles();
  const { text, isProblem, undo } = message;
  return (
    <Inline gap={0} role={isProblem ? 'alert' : 'status'} style={[styles.bubble, isProblem && styles.problem]}>
      <InBar>
        <Txt variant="label" color={isProblem ? 'overdue' : 'text'} style={[layout.grow, styles.text]}>
          {text}
        </Txt>
        {undo && <Button kind="text" label={t('actions.undo')} onPress={() => void takeUndo(message)} />}
      </InBar>
      <IconButton icon="x" name={t('actions.dismiss')} color="text" onPress={hideToast} />
    </Inline>
  );
}

const CONFIG: ToastConfig = {
  message: ({ isVisible, props: { serial, ...message } }: ToastConfigParams<Message & { serial: number }>) =>
    isVisible && (
      <ToastSeat>
        <Bubble key={serial} {...message} />
      </ToastSeat>
    ),
};

// Sliding in would cross the tab bar and swallow a tap on it.
const IN_PLACE = { type: 'timing', duration: 0 } as const;

export function Toasts(): ReactElement {
  return (
    <View style={useStyles().layer}>
      <Toast config={CONFIG} position="bottom" animationConfig={IN_PLACE} bottomOffset={0} keyboardOffset={0} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // A hidden toast waits below the screen, where a browser would scroll to unless it is clipped.
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  bubble: {
    width: '92%',
    maxWidth: CONTENT_WIDTH - 2 * GUTTER,
    paddingLeft: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.primary,
    backgroundColor: palette.primaryTint,
  },
  problem: { borderColor: palette.overdue, backgroundColor: palette.overdueTint },
  text: { marginVertical: 10 },
}));
