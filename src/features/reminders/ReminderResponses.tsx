import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toasts';
import { toastProblem } from '../../components/useAction';
import { useLock } from '../../context/lock';
import { useServices } from '../../context/Services';
import { formatTime } from '../../i18n/format';
import { describeError } from '../../i18n/problems';
import { logFailure } from '../../log/log';
import type { ReminderResponse } from '../../native/contracts/reminders';
import { openReminder, payAsReminded, remindTomorrow, type ReminderTarget } from '../../services/remindersResponse';
import { announcePayment } from '../payments/announcePayment';

/** Acts on a tap on a reminder or one of its buttons, once any lock is open. */
export function ReminderResponses(): null {
  const { t } = useTranslation();
  const { ports } = useServices();
  const lock = useLock();
  const navigation = useNavigation();

  function show({ bill, seriesId }: ReminderTarget): void {
    if (bill) navigation.navigate('Bill', { id: bill.id });
    else if (seriesId) navigation.navigate('Series', { id: seriesId });
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  async function postpone({ owed }: ReminderTarget): Promise<void> {
    if (owed.length === 0) return showToast({ text: t('reminders.notPaid.settled') });
    showToast({ text: t('reminders.postponed', { time: formatTime(await remindTomorrow(ports, owed)) }) });
  }

  async function pay(target: ReminderTarget): Promise<void> {
    const result = await payAsReminded(ports, target);
    if (typeof result !== 'string') announcePayment(ports, result);
    else showToast({ text: t(`reminders.notPaid.${result}`), isProblem: result !== 'settled' });
  }

  const respond = useEffectEvent(async (response: ReminderResponse) => {
    try {
      if (!(await lock.whenUncovered())) return;
      const target = await openReminder(ports, response);
      if (response.action === 'postpone') return await postpone(target);
      show(target);
      if (response.action === 'pay') await pay(target);
    } catch (error) {
      logFailure('act on a reminder', error);
      toastProblem(describeError(error));
    }
  });

  useEffect(() => ports.reminders.onResponse((response) => void respond(response)), [ports]);
  return null;
}
