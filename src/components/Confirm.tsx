import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { themedStyles } from '../design/theme';
import { Button } from './Button';
import { Inline } from './layout';
import { Heading, Txt } from './Txt';

export interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

export type Ask = (question: Question) => Promise<boolean>;

const Context = createContext<Ask>(() => Promise.resolve(false));

/** Asks a yes-or-no question. The system's own alert does nothing in a browser. */
export function useConfirm(): Ask {
  return useContext(Context);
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
  // iOS can drop a Modal that opens while a file picker or share sheet is still closing.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState<(Question & { resolve: (yes: boolean) => void }) | null>(null);
  const ask = useCallback<Ask>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setOpen((earlier) => {
        earlier?.resolve(false);
        return { ...question, resolve };
      }),
    );
  }, []);

  function answer(yes: boolean): void {
    setOpen(null);
    open?.resolve(yes);
  }

  return (
    <Context value={ask}>
      {children}
      {open && (
        <Layer name={open.title} onRequestClose={() => answer(false)}>
          <Dialog visible testID="question" dismissable={false} style={styles.dialog}>
            <ScrollView style={styles.body} contentContainerStyle={styles.content}>
              <Heading>{open.title}</Heading>
              <Txt>{open.message}</Txt>
              <Inline wrap gap={8} style={styles.actions}>
                <Button kind="text" label={open.cancel ?? t('actions.cancel')} onPress={() => answer(false)} />
                <Button
                  kind={open.destructive ? 'danger' : 'filled'}
                  label={open.confirm}
                  onPress={() => answer(true)}
                />
              </Inline>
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
  body: { marginTop: 0 },
  content: { padding: 24, gap: 12 },
  actions: { justifyContent: 'flex-end', marginTop: 8 },
}));
