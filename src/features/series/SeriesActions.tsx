import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CalendarField } from '../../components/fields/CalendarField';
import { Card, Inline, layout, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/Services';
import { addDays } from '../../domain/calendar/days';
import { readEnteredDay } from '../../domain/fields';
import type { Day } from '../../domain/records';
import { isRunning, NO_END } from '../../domain/series/periods';
import { formatDay } from '../../i18n/format';
import { describeProblem } from '../../i18n/problems';
import { pauseUntil, setSeriesEnd } from '../../services/series';
import type { SeriesDetails } from '../../services/seriesDetail';
import { EditSeries } from './EditSeries';
import { useSeriesAction } from './useSeriesAction';

type Step = 'pause' | 'stop';

function DayQuestion({
  step,
  initial,
  onDay,
  onCancel,
}: {
  step: Step;
  initial: Day;
  onDay: (day: Day) => void;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initial);
  const day = readEnteredDay(typed);
  return (
    <Card>
      <CalendarField
        mode="date"
        label={t(`series.${step}Day`)}
        hint={t(`series.${step}Hint`)}
        error={day.ok ? undefined : describeProblem(day.problem)}
        value={typed}
        onChange={setTyped}
      />
      <Inline wrap gap={8}>
        <Button kind="text" style={layout.share} label={t('actions.cancel')} onPress={onCancel} />
        <Button
          style={layout.share}
          label={t(`series.${step}Confirm`)}
          disabled={!day.ok}
          onPress={() => onDay(typed)}
        />
      </Inline>
    </Card>
  );
}

export function SeriesActions({ details: { series, bills } }: { details: SeriesDetails }): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const navigation = useNavigation();
  const [step, setStep] = useState<Step | null>(null);
  const run = useSeriesAction(() => setStep(null));
  const { id, title } = series;

  function onDay(day: Day): void {
    const words = { title, day: formatDay(day, today) };
    if (step === 'pause') run(t('series.paused', words), (ports) => pauseUntil(ports, id, day));
    else
      run(t('series.stopped', words), (ports, answers) =>
        setSeriesEnd(ports, id, { ...NO_END, endDate: day }, answers),
      );
  }
  const resume = (): void =>
    run(t('series.resumed', { title }), (ports, answers) => setSeriesEnd(ports, id, NO_END, answers));

  if (step)
    return (
      <DayQuestion
        step={step}
        initial={step === 'pause' ? addDays(today, 30) : today}
        onDay={onDay}
        onCancel={() => setStep(null)}
      />
    );
  return (
    <Stack gap={8}>
      {!isRunning(series) && <Notice tone="muted" text={t('series.hasEnded')} />}
      <Inline wrap gap={8}>
        {isRunning(series) ? (
          <>
            <Button
              kind="outlined"
              icon="pause"
              style={layout.share}
              label={t('series.pause')}
              onPress={() => setStep('pause')}
            />
            <Button
              kind="outlined"
              icon="square"
              style={layout.share}
              label={t('series.stop')}
              onPress={() => setStep('stop')}
            />
          </>
        ) : (
          <Button kind="outlined" icon="play" style={layout.share} label={t('series.resume')} onPress={resume} />
        )}
        <EditSeries series={series} bills={bills} />
        <Button
          kind="outlined"
          icon="printer"
          style={layout.share}
          label={t('series.statement')}
          onPress={() => navigation.navigate('Statement', { seriesId: id })}
        />
      </Inline>
    </Stack>
  );
}
