import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Toggle } from '../../components/fields/Toggle';
import { Card, Section, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toasts';
import { Txt } from '../../components/Txt';
import { useAction } from '../../components/useAction';
import { useReview } from '../../context/series';
import { useServices } from '../../context/Services';
import type { PassedAnswer } from '../../domain/series/passed';
import type { ReviewAnswer } from '../../domain/series/review';
import { formatDay } from '../../i18n/format';
import { finishReview } from '../../services/review';
import { PassedChoice, passedLabel } from './PassedChoice';

const PAGE = 20;
const DATES_SHOWN = 6;

/** Offers to join look-alike series from version 1 data, and asks about their periods that have passed. */
export function SeriesReview(): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const action = useAction();
  const [given, setGiven] = useState<ReadonlyMap<string, Partial<ReviewAnswer>>>(new Map());
  const [forAll, setForAll] = useState<PassedAnswer>();
  const [shown, setShown] = useState(PAGE);
  const answer = (id: string, change: Partial<ReviewAnswer>): void =>
    setGiven(new Map(given).set(id, { ...given.get(id), ...change }));

  const rows = (useReview().data ?? []).map((item) => {
    const { join = item.suggestJoin, passed = forAll } = given.get(item.id) ?? {};
    const periods = join ? item.passedIfJoined : item.passedIfApart;
    return { ...item, join, periods, passed: periods.count > 0 ? passed : 'owed' };
  });

  async function finish(): Promise<void> {
    const answers = new Map(rows.flatMap(({ id, join, passed }) => (passed ? [[id, { join, passed }] as const] : [])));
    const { addedBills } = await finishReview(ports, answers);
    if (addedBills > 0) showToast({ text: t('series.review.added', { count: addedBills }) });
  }

  return (
    <Section title={t('series.review.title')}>
      <Card gap={20}>
        <Txt color="muted">{t('series.review.intro')}</Txt>
        {rows.filter(({ periods }) => periods.count > 0).length > 1 && (
          <PassedChoice label={t('series.review.all')} value={forAll} onChange={setForAll} />
        )}
        {rows.slice(0, shown).map(({ id, members, join, periods, passed }) => {
          const title = members[0]?.series.title ?? '';
          const dates = members.slice(0, DATES_SHOWN).map(({ start }) => formatDay(start, today));
          if (members.length > DATES_SHOWN) dates.push('…');
          return (
            <Stack key={id} gap={8}>
              {members.length > 1 && (
                <Toggle
                  label={t('series.review.join', { title })}
                  hint={t('series.review.joinHint', { dates: dates.join(' · ') })}
                  value={join}
                  onChange={(chosen) => answer(id, { join: chosen })}
                />
              )}
              {periods.count > 0 && (
                <PassedChoice
                  label={passedLabel(title, periods)}
                  value={passed}
                  onChange={(chosen) => answer(id, { passed: chosen })}
                />
              )}
            </Stack>
          );
        })}
        {rows.length > shown && (
          <Button kind="text" label={t('series.showMore')} onPress={() => setShown(shown + PAGE)} />
        )}
        {action.problem && <Notice tone="overdue" isAlert text={action.problem} />}
        <Button label={t('series.review.finish')} onPress={() => action.run(finish)} />
      </Card>
    </Section>
  );
}
