import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';
import { themedStyles } from '../design/theme';
import { t } from '../i18n/t';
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

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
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
        // The Modal keeps focus inside, and closes on Back or Escape.
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={open.title}
          onRequestClose={() => answer(false)}
        >
          <Dialog visible dismissable={false} style={styles.dialog}>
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
        </Modal>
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
