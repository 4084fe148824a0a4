import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { themedStyles } from '../design/theme';
import { Button } from './Button';
import { useIsCovered } from './covered';
import { Dialog } from './paper';
import { Heading, Txt } from './Txt';

interface Confirmation {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

/** A question with any number of answers besides Cancel. */
export interface Choice<T> {
  title: string;
  message: string;
  options: { label: string; value: T; destructive?: boolean }[];
  cancel?: string;
}

export type Choose = <T>(choice: Choice<T>) => Promise<T | null>;

const Context = createContext<Choose>(() => Promise.resolve(null));

/** Resolves to null when the user cancels. The system's own alert does nothing in a browser. */
export function useChoice(): Choose {
  return useContext(Context);
}

/** Asks a yes-or-no question. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const choose = useChoice();
  return async ({ confirm, destructive, ...question }) =>
    (await choose({ ...question, options: [{ label: confirm, value: true, destructive }] })) ?? false;
}

/** Keeps the focus inside, and closes on Back or Escape. */
function Layer({
  name,
  onRequestClose,
  children,
}: {
  name: string;
  onRequestClose: () => void;
  children: ReactNode;
}): ReactElement {
  const covered = useIsCovered();
  // iOS can drop a Modal that opens while a file picker or share sheet is still closing.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal
      visible={!covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState<(Choice<unknown> & { resolve(value: unknown): void }) | null>(null);
  const ask = useCallback<Choose>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setOpen((earlier) => {
        earlier?.resolve(null);
        return { ...question, resolve };
      }),
    );
  }, []);

  function answer(value: unknown): void {
    setOpen(null);
    open?.resolve(value);
  }

  return (
    <Context value={ask}>
      {children}
      {open && (
        <Layer name={open.title} onRequestClose={() => answer(null)}>
          <Dialog visible testID="question" dismissable={false} style={styles.dialog}>
            <ScrollView style={styles.body} contentContainerStyle={styles.content}>
              <Heading>{open.title}</Heading>
              <Txt>{open.message}</Txt>
              <View style={open.options.length > 1 ? styles.stacked : styles.actions}>
                {open.options.map(({ label, value, destructive }) => (
                  <Button
                    key={label}
                    kind={destructive ? 'danger' : open.options.length > 1 ? 'tonal' : 'filled'}
                    label={label}
                    onPress={() => answer(value)}
                  />
                ))}
                <Button kind="text" label={open.cancel ?? t('actions.cancel')} onPress={() => answer(null)} />
              </View>
            </ScrollView>
          </Dialog>
        </Layer>
      )}
    </Context>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    marginHorizontal: 0,
    backgroundColor: palette.card,
  },
  body: { marginTop: 0, borderRadius: 28 },
  content: { padding: 24, gap: 12 },
  actions: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: 8, marginTop: 8 },
  stacked: { gap: 8, marginTop: 8 },
}));
