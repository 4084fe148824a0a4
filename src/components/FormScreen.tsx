import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { useConfirm } from './Confirm';
import { FirstError } from './fields/FirstError';
import { layout } from './layout';
import { Notice } from './Notice';
import { Frame, Pinned, Scroll } from './Screen';
import { Heading } from './Txt';
import { useAction, type Action } from './useAction';

export interface FormFlow extends Action {
  /** Leaves the form by `navigate`, without the question about unsaved changes. */
  finish(navigate: () => void): void;
}

/** Runs one save at a time and none after the last, and asks before unsaved changes are left behind. */
export function useFormFlow(isDirty: boolean): FormFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const action = useAction();
  const finished = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirm: t('leave.discard'),
      cancel: t('leave.stay'),
      destructive: true,
    };
    if (finished.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return {
    ...action,
    run: (work) => (finished.current ? undefined : action.run(work)),
    finish(navigate) {
      finished.current = true;
      navigate();
    },
  };
}

export interface FormLabels {
  title: string;
  save?: string;
  cancel?: string;
}

interface FormScreenProps {
  labels: FormLabels;
  flow: FormFlow;
  onSave: () => Promise<unknown>;
  children: ReactNode;
}

export function FormScreen({ labels, flow, onSave, children }: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tries, setTries] = useState(0);
  const save = (): void => flow.run(() => onSave().then(() => setTries((count) => count + 1)));
  const bar = (
    <View style={styles.bar}>
      <Button kind="band" label={labels.cancel ?? t('actions.cancel')} onPress={navigation.goBack} />
      <Heading level={1} variant="strong" color="onBand" numberOfLines={2} style={[layout.grow, layout.centered]}>
        {labels.title}
      </Heading>
      <Button kind="band" label={labels.save ?? t('actions.save')} onPress={save} />
    </View>
  );
  return (
    <Frame bar={bar}>
      {flow.problem && (
        <Pinned>
          <Notice tone="overdue" isAlert text={flow.problem} />
        </Pinned>
      )}
      <Scroll>
        <FirstError tries={tries}>{children}</FirstError>
      </Scroll>
    </Frame>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap' },
});
