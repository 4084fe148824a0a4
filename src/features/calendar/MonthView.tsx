import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RowGroup, Section } from '../../components/layout';
import { MonthStepper } from '../../components/MonthStepper';
import { Loaded } from '../../components/states';
import { Txt } from '../../components/Txt';
import { useMonth } from '../../context/calendar';
import { GUTTER } from '../../design/tokens';
import { monthSpan } from '../../domain/calendar/days';
import type { Day, Month } from '../../domain/records';
import { formatFullDay, formatMonth, sentence } from '../../i18n/format';
import type { MonthOverview } from '../../services/calendar';
import { PaydayRow } from '../paydays/PaydayRow';
import { DueGroup, TotalRow } from './DueGroup';
import { GRID_WIDTH, MonthGrid } from './MonthGrid';

export interface Place {
  month: Month;
  /** Null until a day of that month is chosen. */
  day: Day | null;
}

export function MonthView({ place, onMove }: { place: Place; onMove: (place: Place) => void }): ReactElement {
  const { t } = useTranslation();
  // On the narrowest phones the card takes from the gutters, so that each day stays wide enough for a thumb.
  const marginHorizontal = Math.min(0, Math.max(0, (useWindowDimensions().width - GRID_WIDTH) / 2) - GUTTER);
  return (
    <Loaded query={useMonth(place.month, place.day)}>
      {(overview) => (
        <>
          <View style={{ marginHorizontal }}>
            <RowGroup>
              <View>
                <MonthStepper month={place.month} onChange={(month) => onMove({ month, day: null })} />
                <MonthGrid overview={overview} onMove={onMove} />
              </View>
              {overview.totals.map((total) => (
                <TotalRow
                  key={total.currency}
                  label={t('calendar.monthTotal')}
                  title={sentence(formatMonth(overview.month))}
                  range={monthSpan(overview.month)}
                  total={total}
                />
              ))}
              {overview.totals.length === 0 && (
                <Txt color="muted" style={styles.none}>
                  {t('calendar.emptyMonth')}
                </Txt>
              )}
            </RowGroup>
          </View>

          <ChosenDay overview={overview} />
        </>
      )}
    </Loaded>
  );
}

function ChosenDay({ overview }: { overview: MonthOverview }): ReactElement {
  const { t } = useTranslation();
  const { chosen, today } = overview;
  const title = sentence(formatFullDay(chosen.day, today));
  return (
    <Section title={title}>
      {chosen.count + chosen.paydays.length === 0 ? (
        <Txt color="muted">{t('calendar.emptyDay')}</Txt>
      ) : (
        <DueGroup title={title} range={{ from: chosen.day, to: chosen.day }} page={chosen} context={overview}>
          {chosen.paydays.map((payday) => (
            <PaydayRow key={payday.id} payday={payday} state={t('calendar.marks.payday')} />
          ))}
        </DueGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ none: { padding: GUTTER } });
