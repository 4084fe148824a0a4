import type { SqlDriver } from '../database';

const DAY = `GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'`;

export function createRecords(sql: SqlDriver): Promise<void> {
  return sql.exec(`
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    name_key TEXT NOT NULL UNIQUE,
    color TEXT NOT NULL,
    built_in INTEGER NOT NULL CHECK (built_in IN (0, 1))
  ) STRICT;

  CREATE TABLE bills (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 999999999),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    due_date TEXT NOT NULL CHECK (due_date ${DAY}),
    category_id TEXT NOT NULL REFERENCES categories (id),
    company TEXT,
    notes TEXT,
    recurrence TEXT NOT NULL CHECK (recurrence IN ('none', 'monthly', 'yearly')),
    series_id TEXT,
    series_day INTEGER NOT NULL CHECK (series_day BETWEEN 1 AND 31),
    -- No foreign key: the id outlives a deleted successor.
    next_bill_id TEXT CHECK (next_bill_id <> id),
    reminder_mode TEXT NOT NULL CHECK (reminder_mode IN ('global', 'off', 'custom')),
    reminder_offsets TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('unpaid', 'partial', 'paid', 'overdue')),
    paid_amount INTEGER NOT NULL CHECK (paid_amount >= 0),
    remaining INTEGER NOT NULL CHECK (remaining >= 0),
    last_paid_on TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    twin_key TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX bills_in_order ON bills (due_date, title, id);
  CREATE INDEX open_bills ON bills (due_date, title, id, status, currency, remaining, paid_amount) WHERE status <> 'paid';
  CREATE INDEX paid_bills ON bills (last_paid_on, currency, paid_amount, status) WHERE status = 'paid';
  CREATE INDEX bills_by_category ON bills (category_id);
  CREATE INDEX bills_by_series ON bills (series_id, due_date) WHERE series_id IS NOT NULL;
  CREATE INDEX recurring_twins ON bills (twin_key, due_date) WHERE recurrence <> 'none';
  CREATE UNIQUE INDEX bills_by_successor ON bills (next_bill_id) WHERE next_bill_id IS NOT NULL;

  CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    bill_id TEXT NOT NULL REFERENCES bills (id) ON DELETE CASCADE,
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 999999999),
    paid_on TEXT NOT NULL CHECK (paid_on ${DAY}),
    method TEXT NOT NULL CHECK (method IN ('cash', 'card', 'bank_transfer', 'direct_debit', 'other')),
    reference TEXT,
    notes TEXT,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX payments_by_bill ON payments (bill_id);
  CREATE INDEX payments_by_day ON payments (paid_on);

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    payment_id TEXT NOT NULL REFERENCES payments (id) ON DELETE CASCADE,
    local_uri TEXT NOT NULL UNIQUE CHECK (instr(local_uri, '/') = 0),
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL CHECK (size_bytes >= 0)
  ) STRICT;
  CREATE INDEX attachments_by_payment ON attachments (payment_id);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    reminders_enabled INTEGER NOT NULL CHECK (reminders_enabled IN (0, 1)),
    reminder_offsets TEXT NOT NULL,
    reminder_time TEXT NOT NULL CHECK (reminder_time GLOB '[0-2][0-9]:[0-5][0-9]'),
    overdue_nudge INTEGER NOT NULL CHECK (overdue_nudge IN (0, 1)),
    due_soon_days INTEGER NOT NULL CHECK (due_soon_days BETWEEN 1 AND 365),
    ai_enabled INTEGER NOT NULL CHECK (ai_enabled IN (0, 1)),
    ai_provider TEXT NOT NULL,
    ai_base_url TEXT NOT NULL,
    ai_model TEXT NOT NULL
  ) STRICT;

  CREATE TABLE scheduled_reminders (
    id TEXT PRIMARY KEY,
    bill_id TEXT NOT NULL REFERENCES bills (id) ON DELETE CASCADE,
    fire_at TEXT NOT NULL,
    os_notification_id TEXT NOT NULL
  ) STRICT;
  CREATE INDEX reminders_by_bill ON scheduled_reminders (bill_id);

  -- What belongs to this installation, and so is in no backup.
  CREATE TABLE device_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_backup_at TEXT,
    changed_since TEXT,
    has_api_key INTEGER NOT NULL DEFAULT 0 CHECK (has_api_key IN (0, 1))
  ) STRICT;
  INSERT INTO device_state (id) VALUES (1);

  -- The records that the last restore replaced, as a backup file.
  CREATE TABLE safety_copy (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    taken_at TEXT NOT NULL,
    backup TEXT NOT NULL
  ) STRICT;
  `);
}
