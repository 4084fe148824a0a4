import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirm';
import { Icon, type IconName } from '../../components/Icon';
import { RowGroup } from '../../components/layout';
import { PressRow, Tile } from '../../components/Row';
import { Screen, Scroll } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { Txt } from '../../components/Txt';
import { useRestorePoints } from '../../context/data';
import { useServices } from '../../context/Services';
import { usePalette } from '../../design/theme';
import { formatCounts } from '../../i18n/format';
import { goBackTo, POINTS_KEPT, type RestorePoint } from '../../services/restore';
import { PinnedJobReport } from './JobReport';
import { formatMoment } from './moments';
import { useJob, type Report } from './useJob';
import { useReplacing } from './useReplacing';

const ICONS: Record<RestorePoint['cause'], IconName> = {
  restore: 'package',
  import: 'download',
  migration: 'arrow-up-circle',
  goBack: 'clock',
};

export function RestorePointsContainer(): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const palette = usePalette();
  const points = useRestorePoints();
  const confirm = useConfirm();
  const job = useJob();
  const replace = useReplacing(job);

  const factsOf = ({
    takenAt,
    bills,
    payments,
    receipts,
  }: RestorePoint): Record<'moment' | 'bills' | 'payments' | 'receipts', string> => ({
    moment: formatMoment(takenAt),
    ...formatCounts(bills, payments),
    receipts: t('data.receipts', { count: receipts }),
  });

  async function goBack(point: RestorePoint): Promise<Report | null> {
    const message = `${t('points.message', factsOf(point))} ${t('points.takenFirst')}`;
    if (!(await confirm({ title: t('points.question'), message, confirm: t('points.confirm') }))) return null;
    return replace(point, (onProgress) => goBackTo(ports, point.id, onProgress));
  }

  function row(point: RestorePoint): ReactElement {
    const facts = factsOf(point);
    const [cause, counts] = [t(`points.causes.${point.cause}`), t('points.counts', facts)];
    return (
      <PressRow
        key={point.id}
        name={[cause, facts.moment, counts].join(', ')}
        disabled={job.busy}
        onPress={() => job.run(() => goBack(point))}
        leading={<Tile icon={ICONS[point.cause]} color={palette.primary} />}
        trailing={<Icon name="rotate-ccw" color={palette.primary} />}
      >
        <Txt variant="strong">{cause}</Txt>
        <Txt variant="caption">{facts.moment}</Txt>
        <Txt variant="caption" color="muted">
          {counts}
        </Txt>
      </PressRow>
    );
  }

  const about = t('points.about', { kept: POINTS_KEPT });
  return (
    <Screen title={t('points.title')}>
      <PinnedJobReport job={job} />
      <Loaded query={points}>
        {(list) => (
          <Scroll>
            {list.length === 0 ? (
              <EmptyState icon="clock" title={t('points.none')} text={about} />
            ) : (
              <>
                <RowGroup>{list.map(row)}</RowGroup>
                <Txt variant="caption" color="muted">
                  {about}
                </Txt>
              </>
            )}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
