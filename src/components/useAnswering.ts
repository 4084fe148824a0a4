import type { Answers, Question } from '../domain/ledger/questions';
import { formatDay, formatMoney } from '../i18n/format';
import { t } from '../i18n/t';
import { useChoice, type Choice } from './Confirm';

function choiceFor(question: Question): Choice<Answers> {
  switch (question.kind) {
    case 'scope':
      return {
        title: t('questions.scope.title'),
        message: t('questions.scope.message', { title: question.title, day: formatDay(question.dueDate) }),
        options: (['this', 'later'] as const).map((scope) => ({
          label: t(`questions.scope.${scope}`),
          value: { scope },
        })),
      };
    case 'currency': {
      const { paid, currency } = question;
      return {
        title: t('questions.currency.title', { currency }),
        message: t('questions.currency.message', {
          before: formatMoney(paid.amount, paid.currency),
          after: formatMoney(paid.amount, currency),
        }),
        options: [{ label: t('questions.currency.confirm'), value: { currency: true } }],
      };
    }
    case 'removal':
      return {
        title: t('questions.removal.title'),
        message: (['bills', 'payments', 'skips'] as const)
          .filter((what) => question[what] > 0)
          .map((what) => t(`questions.removal.${what}`, { count: question[what] }))
          .join(' '),
        options: [{ label: t('questions.removal.confirm'), value: { removal: true }, destructive: true }],
      };
    case 'passed': {
      const { count, total, nextDay, firstDay } = question;
      const words = { count, total: formatMoney(total.amount, total.currency), day: formatDay(nextDay) };
      const first = firstDay === undefined ? [] : [t('questions.passed.first', { day: formatDay(firstDay) })];
      return {
        title: t('questions.passed.title', { count }),
        message: [t('questions.passed.message', words), ...first].join(' '),
        options: (['owed', 'next'] as const).map((passed) => ({
          label: t(`questions.passed.${passed}`),
          value: { passed },
        })),
      };
    }
    case 'alreadyPaid': {
      const { count, total } = question;
      return {
        title: t('questions.alreadyPaid.title'),
        message: t('questions.alreadyPaid.message', { count, total: formatMoney(total.amount, total.currency) }),
        options: [
          { label: t('questions.alreadyPaid.yes'), value: { alreadyPaid: true } },
          { label: t('questions.alreadyPaid.no'), value: { alreadyPaid: false } },
        ],
      };
    }
    case 'surplus': {
      const { by, split } = question;
      const shares = split.map(({ amount, dueDate }) =>
        t('questions.surplus.share', { amount: formatMoney(amount, by.currency), day: formatDay(dueDate) }),
      );
      const over = t('questions.surplus.message', { amount: formatMoney(by.amount, by.currency) });
      return {
        title: t('questions.surplus.title'),
        message: shares.length > 0 ? [over, '', t('questions.surplus.split'), ...shares].join('\n') : over,
        options: (shares.length > 0 ? (['later', 'overpay'] as const) : (['overpay'] as const)).map((surplus) => ({
          label: t(`questions.surplus.${surplus}`),
          value: { surplus },
        })),
      };
    }
  }
}

export type Answering = <Done extends { question?: undefined }>(
  attempt: (answers: Answers) => Promise<Done | { question: Question }>,
) => Promise<Done | null>;

/** Runs an action again after each question that it puts. Resolves to null, with nothing stored, if the user cancels. */
export function useAnswering(): Answering {
  const choose = useChoice();
  return async (attempt) => {
    let answers: Answers = {};
    for (;;) {
      const outcome = await attempt(answers);
      if (outcome.question === undefined) return outcome;
      const answer = await choose(choiceFor(outcome.question));
      if (!answer) return null;
      answers = { ...answers, ...answer };
    }
  };
}
