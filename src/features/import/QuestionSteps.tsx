import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OneOf } from '../../components/fields/choices';
import { optionsOf } from '../../components/fields/SelectField';
import { Card, Stack } from '../../components/layout';
import { Paged } from '../../components/Paged';
import { Heading, Txt } from '../../components/Txt';
import type { Problem } from '../../domain/problems';
import type { PassedAnswer } from '../../domain/series/passed';
import type { MatchAnswer } from '../../formats/csv/choices';
import type { OptionsQuestion, PassedItem, Update } from '../../formats/csv/questions';
import { describeProblem } from '../../i18n/problems';
import { PassedChoice, passedLabel } from '../series/PassedChoice';
import type { OnAnswer } from './editing';
import { PlainRow } from './PlainRow';
import { changeLines, updateTitle } from './wording';

export function OptionsStep({ question, onAnswer }: { question: OptionsQuestion; onAnswer: OnAnswer }): ReactElement {
  const { t } = useTranslation();
  const { kind, key, text, options } = question;
  return (
    <Card>
      <Heading variant="strong">{describeProblem(text)}</Heading>
      {options.map(({ value, label }) => (
        <Button
          key={value}
          kind="outlined"
          label={describeProblem(label)}
          onPress={() => onAnswer({ [kind]: { [key]: value } })}
        />
      ))}
      {kind === 'encoding' && (
        <Txt variant="caption" color="muted">
          {t('csv.encodingHint')}
        </Txt>
      )}
    </Card>
  );
}

interface EachProps<Item, Answer> {
  text: Problem;
  items: readonly Item[];
  /** Without an item, it is the choice for all of them. */
  choice(field: { value: Answer | undefined; onChange(answer: Answer | undefined): void }, item?: Item): ReactElement;
  onDone(answers: Record<string, Answer | undefined>): void;
}

/** One question about many rows, answered for all at once or one by one. */
function AskEach<Item extends { key: string }, Answer>({
  text,
  items,
  choice,
  onDone,
}: EachProps<Item, Answer>): ReactElement {
  const { t } = useTranslation();
  const [given, setGiven] = useState<{ all?: Answer; each: Record<string, Answer | undefined> }>({ each: {} });
  const answerTo = ({ key }: Item): Answer | undefined => given.each[key] ?? given.all;
  const open = given.all ? 0 : items.length - Object.keys(given.each).length;
  return (
    <>
      <Heading variant="strong">{describeProblem(text)}</Heading>
      {items.length > 1 && <Card>{choice({ value: given.all, onChange: (all) => setGiven({ all, each: {} }) })}</Card>}
      <Paged title={describeProblem(text)} items={items}>
        {(item) => (
          <PlainRow key={item.key}>
            {choice(
              {
                value: answerTo(item),
                onChange: (answer) => setGiven({ ...given, each: { ...given.each, [item.key]: answer } }),
              },
              item,
            )}
          </PlainRow>
        )}
      </Paged>
      <Stack gap={8}>
        {open > 0 && items.length > 1 && (
          <Txt variant="caption" color="muted">
            {t('csv.unanswered', { count: open })}
          </Txt>
        )}
        <Button
          label={t('csv.continue')}
          disabled={open > 0}
          onPress={() => onDone(Object.fromEntries(items.map((item) => [item.key, answerTo(item)])))}
        />
      </Stack>
    </>
  );
}

interface StepProps<Item> {
  text: Problem;
  items: readonly Item[];
  onAnswer: OnAnswer;
}

export function MatchStep({ text, items, onAnswer }: StepProps<Update>): ReactElement {
  const { t } = useTranslation();
  const options = optionsOf(['update', 'add'] as const, (answer) => t(`csv.match.${answer}`));
  return (
    <AskEach<Update, MatchAnswer>
      text={text}
      items={items}
      onDone={(match) => onAnswer({ match })}
      choice={(field, item) => (
        <OneOf
          {...field}
          options={options}
          label={item ? updateTitle(item) : t('csv.forAll')}
          hint={item && (changeLines(item) || t('csv.joinsSeries'))}
        />
      )}
    />
  );
}

export function PassedStep({ text, items, onAnswer }: StepProps<PassedItem>): ReactElement {
  const { t } = useTranslation();
  return (
    <AskEach<PassedItem, PassedAnswer>
      text={text}
      items={items}
      onDone={(passed) => onAnswer({ passed })}
      choice={(field, item) => (
        <PassedChoice {...field} label={item ? passedLabel(item.title, item) : t('csv.forAll')} />
      )}
    />
  );
}
