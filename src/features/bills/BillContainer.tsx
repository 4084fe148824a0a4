import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { toastProblem, useAction } from '../../components/useAction';
import { useBill } from '../../context/bills';
import { useServices } from '../../context/Services';
import type { RouteProps } from '../routes';
import { BillGone } from './BillGone';
import { BillScreen } from './BillScreen';
import { skipBill, useDeleteBill } from './useDeleteBill';

export function BillContainer({ route, navigation }: RouteProps<'Bill'>): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const { id } = route.params;
  const query = useBill(id);
  const action = useAction(toastProblem);
  const deleteBill = useDeleteBill();
  const [isLeaving, setIsLeaving] = useState(false);

  function leave(): void {
    setIsLeaving(true);
    navigation.goBack();
  }

  // Someone who has just removed it needs no telling while the page slides away.
  if (query.data === null && !isLeaving) return <BillGone />;
  const edit = (
    <Button
      kind="band"
      icon="edit-2"
      label={t('actions.edit')}
      onPress={() => navigation.navigate('BillForm', { id })}
    />
  );
  return (
    <Screen title={t('bill.detail')} action={query.data && edit}>
      <Loaded query={query}>
        {(details) =>
          details?.bill.id === id && (
            <BillScreen
              details={details}
              onSkip={() => action.run(() => skipBill(ports, details.bill).then(leave))}
              onDelete={() => action.run(async () => (await deleteBill(details)) && leave())}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
