import { inDateOrder } from '../../domain/bill/instalments';
import { isDay } from '../../domain/calendar/days';
import { readStoredDay } from '../../domain/fields';
import { fieldNames, type FieldRule, type FieldTable } from '../../domain/fieldTables';
import { LIMITS } from '../../domain/limits';
import { readMajorUnits } from '../../domain/money/amounts';
import { accepted, declined, problem, Refusal, type Problem, type Reading } from '../../domain/problems';
import type { Instalment } from '../../domain/records';
import { offsetsField } from '../../domain/schemas';

// Records go straight through the field tables: on a phone's engine, zod takes seconds over a long history.

type Path = readonly (string | number)[];

export function badValue(path: Path, cause: Problem): Refusal {
  const where = path.map((step) => (typeof step === 'number' ? `#${step + 1}` : step)).join(' › ');
  return new Refusal('backup.badField', {
    where,
    problem: cause.code === 'input.dateInvalid' ? problem('backup.badDay') : cause,
  });
}

const INVALID = declined('input.invalid');
const readPart = recordReader<Instalment>({ day: { kind: 'text', read: readStoredDay }, amount: { kind: 'amount' } });

function readItems(kind: 'offsets' | 'days' | 'instalments', items: unknown[], path: Path): Reading<unknown> {
  if (kind === 'days')
    return items.every((day) => typeof day === 'string' && isDay(day)) ? accepted([...new Set(items)].sort()) : INVALID;
  if (kind === 'offsets') {
    const days = items.length <= LIMITS.reminderOffsetDays + 1 && offsetsField.safeParse(items).data;
    return days ? accepted(days) : INVALID;
  }
  if (items.length > LIMITS.instalments) return declined('rules.tooManyParts', { limit: LIMITS.instalments });
  return accepted(inDateOrder(items.map((part, index) => readPart(part, [...path, index]))));
}

function readValue(rule: FieldRule<unknown>, value: unknown, path: Path, key: string): Reading<unknown> {
  switch (rule.kind) {
    case 'text':
      if (typeof value !== 'string') return INVALID;
      return value.length > LIMITS.valueLength
        ? declined('backup.valueTooLong', { limit: LIMITS.valueLength })
        : rule.read(value);
    case 'amount':
      return typeof value === 'number' ? readMajorUnits(value) : INVALID;
    case 'flag':
      return typeof value === 'boolean' ? accepted(value) : INVALID;
    case 'count':
      return typeof value === 'number' && Number.isInteger(value) && value >= (rule.least ?? 1) && value <= rule.most
        ? accepted(value)
        : INVALID;
    default:
      if (!Array.isArray(value)) return INVALID;
      return value.length === 0 ? accepted(value) : readItems(rule.kind, value, [...path, key]);
  }
}

function valueOf(rule: FieldRule<unknown>, value: unknown, path: Path, key: string): unknown {
  const reading = readValue(rule, value, path, key);
  if (!reading.ok) throw badValue([...path, key], reading.problem);
  return reading.value;
}

/** Reads the table's fields and drops any other. Derived ones are left out, to be worked out again. */
function recordReader<Row>(table: FieldTable<Row>): (given: unknown, path: Path) => Row {
  const fields = fieldNames(table)
    .map((key) => ({ key, rule: table[key] }))
    .filter(({ rule }) => !rule.derived);
  // Built up key by key, a record would become a hash table, which is several times slower to fill and to copy.
  const blank: Record<string, unknown> = Object.fromEntries(fields.map(({ key }) => [key, null]));
  return (given, path) => {
    const record = { ...blank };
    for (const { key, rule } of fields) {
      const value = (given as Record<string, unknown> | null | undefined)?.[key] ?? null;
      record[key] = value === null && rule.absent !== undefined ? rule.absent : valueOf(rule, value, path, key);
    }
    return record as Row;
  };
}

export function readRecord<Row>(given: unknown, path: Path, table: FieldTable<Row>): Row {
  return recordReader(table)(given, path);
}

export function listIn(file: unknown, name: string): unknown[] {
  const list = (file as Record<string, unknown> | null)?.[name];
  if (!Array.isArray(list)) throw badValue([name], problem('input.invalid'));
  return list;
}

export function readList<Row extends Facts, Facts = Row>(file: unknown, name: string, table: FieldTable<Row>): Facts[] {
  const read = recordReader(table);
  return listIn(file, name).map((given, index) => read(given, [name, index]));
}
