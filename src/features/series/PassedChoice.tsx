import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OneOf } from '../../components/fields/choices';
import { optionsOf } from '../../components/fields/SelectField';
import type { Passed, PassedAnswer } from '../../domain/series/passed';
import { formatMoney } from '../../i18n/format';
import { t } from '../../i18n/t';

const ANSWERS = ['owed', 'next', 'ended'] as const;

export function passedLabel(title: string, { count, total }: Passed): string {
  return t('series.review.passed', { title, count, total: formatMoney(total.amount, total.currency) });
}

interface PassedChoiceProps {
  label: string;
  value: PassedAnswer | undefined;
  onChange: (answer: PassedAnswer) => void;
}

/** The question about periods that have passed, for an import and for the review of version 1 data. */
export function PassedChoice({ onChange, ...field }: PassedChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OneOf
      {...field}
      options={optionsOf(ANSWERS, (answer) => t(`questions.passed.${answer}`))}
      onChange={(answer) => answer && onChange(answer)}
    />
  );
}
