import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useLatestCatchUp } from '../../context/series';
import { useServices } from '../../context/Services';
import { formatDay } from '../../i18n/format';
import { catchUp } from '../../services/catchUp';
import { SeriesReview } from './SeriesReview';

/** Whatever catch-up must have answered before it adds bills. Usually nothing. */
export function CatchUpQuestions(): ReactElement | null {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const { doubtedSince, needsReview } = useLatestCatchUp() ?? {};
  if (!doubtedSince) return needsReview ? <SeriesReview /> : null;
  return (
    <Notice
      tone="soon"
      isAlert
      text={t('series.clock.title', { day: formatDay(today) })}
      detail={t('series.clock.text', { day: formatDay(doubtedSince) })}
      action={{ label: t('series.clock.confirm'), onPress: () => void catchUp(ports, { dateConfirmed: true }) }}
    />
  );
}
