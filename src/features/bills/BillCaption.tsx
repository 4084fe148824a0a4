import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/layout';
import { Heading, Txt } from '../../components/Txt';
import { useServices } from '../../context/Services';
import type { Bill } from '../../domain/records';
import { formatAmount, formatBillTiming, sentence } from '../../i18n/format';

/** Says which bill a form is about. */
export function BillCaption({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const balance =
    bill.remaining > 0 ? t('bill.left', { amount: formatAmount(bill.remaining, bill) }) : t('payment.balanceSettled');
  return (
    <Stack gap={0}>
      <Heading>{bill.title}</Heading>
      <Txt color="muted">{`${sentence(balance)} · ${formatBillTiming(bill, today)}`}</Txt>
    </Stack>
  );
}
