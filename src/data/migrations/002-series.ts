import { chunks } from '../../domain/collections';
import { seriesFromChains, type ChainedBill } from '../../domain/series/upgrade';
import type { SqlDriver } from '../database';

const DAY = `GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'`;

const flag = (name: string): string => `${name} INTEGER NOT NULL DEFAULT 0 CHECK (${name} IN (0, 1))`;

const TEMPLATE = `
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
  amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 999999999),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  category_id TEXT NOT NULL REFERENCES categories (id),
  company TEXT,
  notes TEXT,
  icon TEXT,
  ${flag('autopay')},
  reminder_mode TEXT NOT NULL CHECK (reminder_mode IN ('global', 'off', 'custom')),
  reminder_offsets TEXT NOT NULL`;

const SCHEDULE = `
  recurrence TEXT NOT NULL CHECK (recurrence <> 'none'),
  anchor TEXT NOT NULL CHECK (anchor ${DAY}),
  month_day INTEGER NOT NULL CHECK (month_day BETWEEN 1 AND 31)`;

const UNCHANGED = `id, title, amount, currency, category_id, company, notes, reminder_mode, reminder_offsets, due_date,
  recurrence, status, paid_amount, remaining, last_paid_on, created_at, updated_at, search_text`;

const TABLES = `
  CREATE TABLE series (
    id TEXT PRIMARY KEY, ${TEMPLATE}, ${SCHEDULE},
    ${flag('amount_varies')},
    end_date TEXT,
    end_count INTEGER,
    skips TEXT NOT NULL DEFAULT '[]',
    ${flag('unreviewed')},
    bill_count INTEGER NOT NULL CHECK (bill_count >= 0),
    next_period TEXT NOT NULL,
    create_on TEXT,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX running_series ON series (create_on) WHERE create_on IS NOT NULL;
  CREATE INDEX unreviewed_series ON series (id) WHERE unreviewed;

  CREATE TABLE new_bills (
    id TEXT PRIMARY KEY, ${TEMPLATE},
    due_date TEXT NOT NULL CHECK (due_date ${DAY}),
    recurrence TEXT NOT NULL,
    series_id TEXT REFERENCES series (id),
    period TEXT CHECK ((period IS NULL) = (series_id IS NULL)),
    next_bill_id TEXT CHECK (next_bill_id <> id),
    ${flag('is_estimate')},
    instalments TEXT NOT NULL DEFAULT '[]',
    autopaid TEXT NOT NULL DEFAULT '[]',
    status TEXT NOT NULL CHECK (status IN ('unpaid', 'partial', 'paid', 'overdue')),
    paid_amount INTEGER NOT NULL CHECK (paid_amount >= 0),
    remaining INTEGER NOT NULL CHECK (remaining >= 0),
    last_paid_on TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT;
  INSERT INTO new_bills (${UNCHANGED}) SELECT ${UNCHANGED} FROM bills ORDER BY rowid;
  DROP TABLE bills;
  ALTER TABLE new_bills RENAME TO bills;
  CREATE INDEX bills_in_order ON bills (due_date, title, id);
  CREATE INDEX open_bills ON bills (
    due_date, title, id, status, currency, amount, remaining, paid_amount, autopay, autopaid, is_estimate, instalments
  ) WHERE status <> 'paid';
  CREATE INDEX paid_bills ON bills (last_paid_on, currency, paid_amount, status) WHERE status = 'paid';
  CREATE INDEX bills_by_category ON bills (category_id);
  CREATE UNIQUE INDEX bills_by_period ON bills (series_id, period) WHERE series_id IS NOT NULL;
  CREATE INDEX bills_with_plan ON bills (due_date) WHERE instalments <> '[]';
  CREATE INDEX estimates ON bills (due_date) WHERE is_estimate;

  ALTER TABLE payments ADD COLUMN ${flag('automatic')};
  ALTER TABLE payments ADD COLUMN ${flag('unseen')};
  ALTER TABLE payments ADD COLUMN ${flag('method_assumed')};
  ALTER TABLE payments ADD COLUMN ${flag('amount_assumed')};
  ALTER TABLE payments ADD COLUMN replaced_amount INTEGER;
  ALTER TABLE payments ADD COLUMN ${flag('replaced_estimate')};
  ALTER TABLE payments ADD COLUMN replaced_instalments TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE payments ADD COLUMN replaced_series_amount INTEGER;
  CREATE INDEX unseen_payments ON payments (paid_on) WHERE unseen;

  CREATE TABLE paydays (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    amount INTEGER CHECK (amount BETWEEN 1 AND 999999999),
    currency TEXT NOT NULL CHECK (length(currency) = 3), ${SCHEDULE}
  ) STRICT;

  -- Choices that belong to this installation, and so are in no backup.
  CREATE TABLE preferences (id TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  ALTER TABLE device_state ADD COLUMN caught_up_on TEXT;`;

const CHAINED_BILLS = `
  SELECT json_group_array(json_object(
    'id', id, 'title', title, 'amount', amount, 'currency', currency, 'categoryId', category_id, 'company', company,
    'notes', notes, 'reminderMode', reminder_mode, 'reminderOffsets', json(reminder_offsets), 'dueDate', due_date,
    'recurrence', recurrence, 'seriesId', series_id, 'seriesDay', series_day, 'nextBillId', next_bill_id,
    'status', status, 'createdAt', created_at
  )) AS list FROM bills WHERE series_id IS NOT NULL OR recurrence <> 'none'`;

const GIVEN = 'WITH given AS MATERIALIZED (SELECT jsonb(value) AS item FROM json_each(?))';

const ADD_SERIES = `${GIVEN}
  INSERT INTO series (
    id, title, amount, currency, category_id, company, notes, reminder_mode, reminder_offsets, recurrence, anchor,
    month_day, end_date, unreviewed, bill_count, next_period, create_on, created_at
  ) SELECT
    item ->> 'id', item ->> 'title', item ->> 'amount', item ->> 'currency', item ->> 'categoryId', item ->> 'company',
    item ->> 'notes', item ->> 'reminderMode', item ->> 'reminderOffsets', item ->> 'recurrence', item ->> 'anchor',
    item ->> 'monthDay', item ->> 'endDate', item ->> 'unreviewed', item ->> 'billCount', item ->> 'nextPeriod',
    item ->> 'createOn', item ->> 'createdAt'
  FROM given`;

const PLACE_BILLS = `${GIVEN}
  UPDATE bills SET series_id = item ->> 1, period = item ->> 2, next_bill_id = item ->> 3
  FROM given WHERE bills.id = item ->> 0`;

export async function addSeries(sql: SqlDriver): Promise<void> {
  const [chained] = await sql.all<{ list: string }>(CHAINED_BILLS);
  const { series, bills } = seriesFromChains(JSON.parse(chained?.list ?? '[]') as ChainedBill[]);
  await sql.exec(TABLES);
  for (const chunk of chunks(series, 2000)) await sql.run(ADD_SERIES, [JSON.stringify(chunk)]);
  const places = bills.map(({ id, seriesId, period, nextBillId }) => [id, seriesId, period, nextBillId]);
  for (const chunk of chunks(places, 2000)) await sql.run(PLACE_BILLS, [JSON.stringify(chunk)]);
}
