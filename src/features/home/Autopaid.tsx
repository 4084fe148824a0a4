import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowAction } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/layout';
import { toastProblem, useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import { formatAmount, formatDay } from '../../i18n/format';
import type { HomeOverview } from '../../services/home';
import type { AutomaticPayment } from '../../services/homeSections/settled';
import { deletePayment, dismissAutopayList } from '../../services/payments';
import { announce } from '../announce';
import { PaidRow } from './rows';
import { TalliedSection } from './TalliedSection';

interface ListProps {
  overview: HomeOverview;
  onMore: () => void;
}

function ShowMore({ section, onPress }: { section: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="text"
      icon="chevron-down"
      label={t('home.showMore')}
      name={t('home.showMoreOf', { section })}
      onPress={onPress}
    />
  );
}

/** What autopay recorded since this list was last dismissed. */
export function Autopaid({ overview, onMore }: ListProps): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const action = useAction(toastProblem);
  const { autopaid, today } = overview;
  const title = t('home.autopaid');

  function bounced({ payment: { id, amount, paidOn }, bill }: AutomaticPayment): RowAction {
    const words = { title: bill.title, amount: formatAmount(amount, bill), day: formatDay(paidOn, today) };
    return {
      label: t('payment.bounce'),
      name: t('home.bouncedName', words),
      isQuiet: true,
      onPress: () =>
        action.run(async () => announce(ports, await deletePayment(ports, id), t('payment.bounced', words))),
    };
  }

  return (
    <TalliedSection
      title={title}
      count={t('counts.payments', { count: autopaid.count })}
      totals={autopaid.totals}
      action={
        <Button
          kind="text"
          label={t('actions.dismiss')}
          name={t('home.dismissOf', { section: title })}
          onPress={() => action.run(() => dismissAutopayList(ports))}
        />
      }
    >
      <RowGroup>
        {autopaid.rows.map((row) => (
          <PaidRow key={row.payment.id} {...row} overview={overview} action={bounced(row)} />
        ))}
        {autopaid.rows.length < autopaid.count && <ShowMore section={title} onPress={onMore} />}
      </RowGroup>
    </TalliedSection>
  );
}

/** Bills that were paid as estimates, and wait for their real amounts. */
export function ToConfirm({ overview, onMore }: ListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count, totals, rows } = overview.toConfirm;
  const title = t('home.toConfirm');
  return (
    <TalliedSection title={title} count={t('home.estimates', { count })} totals={totals}>
      <RowGroup>
        {rows.map((bill) => (
          <PaidRow
            key={bill.id}
            bill={bill}
            overview={overview}
            action={{
              label: t('home.confirm'),
              name: t('home.confirmName', {
                title: bill.title,
                amount: formatAmount(bill.amount, bill),
                day: formatDay(bill.dueDate, overview.today),
              }),
              onPress: () => navigation.navigate('ConfirmAmount', { billId: bill.id }),
            }}
          />
        ))}
        {rows.length < count && <ShowMore section={title} onPress={onMore} />}
      </RowGroup>
    </TalliedSection>
  );
}
