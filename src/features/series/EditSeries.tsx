import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { useServices } from '../../context/Services';
import { isRunning, periodOf } from '../../domain/series/periods';
import { createNextBill } from '../../services/series';
import type { SeriesDetails } from '../../services/seriesDetail';
import { useSeriesAction } from './useSeriesAction';

/** Edits the series from its next bill on, making that bill if need be, so that a rise never lands on arrears. */
export function EditSeries({ series, bills }: Pick<SeriesDetails, 'series' | 'bills'>): ReactElement | null {
  const { t } = useTranslation();
  const { today } = useServices();
  const navigation = useNavigation();
  const latest = bills.at(-1);
  const open = (id: string): void => navigation.navigate('BillForm', { id });
  const run = useSeriesAction(({ changes }) => {
    const id = changes.bills.after.find((bill) => bill.id === latest?.id)?.nextBillId;
    if (id) open(id);
  });
  if (!latest) return null;

  const coming = bills.find((bill) => periodOf(bill) >= today && bill.remaining > 0);
  const edit = (): void =>
    coming || !isRunning(series)
      ? open((coming ?? latest).id)
      : run(t('bill.nextCreated'), (ports, answers) => createNextBill(ports, latest.id, answers));
  return <Button kind="outlined" icon="edit-2" style={layout.share} label={t('series.edit')} onPress={edit} />;
}
