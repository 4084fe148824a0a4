import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Inline, layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Pending } from '../../components/states';
import { toastProblem, useAction } from '../../components/useAction';
import { useReceiptUri } from '../../context/receipts';
import { useServices } from '../../context/Services';
import { GUTTER } from '../../design/tokens';
import { PDF } from '../../domain/receipts';
import { deleteReceipt } from '../../services/payments';
import { announce } from '../announce';
import type { RouteProps } from '../routes';
import { ReceiptPhoto } from './ReceiptPhoto';

export function ReceiptViewer({
  route: {
    params: { attachment },
  },
  navigation,
}: RouteProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const { bottom } = useSafeAreaInsets();
  const action = useAction(toastProblem);
  const uri = useReceiptUri(attachment);
  const [unreadable, setUnreadable] = useState(false);

  async function remove(): Promise<void> {
    announce(ports, await deleteReceipt(ports, attachment), t('receipts.removed'));
    navigation.goBack();
  }

  function content(): ReactElement {
    if (uri === undefined) return <Pending />;
    if (uri === null || unreadable) return <EmptyState icon="image" title={t('receipts.missing')} />;
    if (attachment.mimeType === PDF) {
      return (
        <EmptyState icon="file-text" title={t('receipts.pdf')}>
          <Button label={t('receipts.openPdf')} onPress={() => action.run(() => ports.receipts.openPdf(attachment))} />
        </EmptyState>
      );
    }
    return <ReceiptPhoto uri={uri} onError={() => setUnreadable(true)} />;
  }

  return (
    <Screen title={t('receipts.title')}>
      {content()}
      <Inline wrap gap={8} style={[layout.capped, styles.actions, { marginBottom: bottom }]}>
        <Button
          kind="tonal"
          icon="share"
          label={t('receipts.share')}
          disabled={!uri}
          onPress={() => action.run(() => ports.receipts.share(attachment))}
          style={layout.share}
        />
        <Button
          kind="danger"
          icon="trash-2"
          label={t('actions.remove')}
          onPress={() => action.run(remove)}
          style={layout.share}
        />
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { padding: GUTTER } });
