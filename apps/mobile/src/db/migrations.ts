const FILL_REMINDER_DAYS = `
  INSERT INTO reminder_days (fireDate, alertTime, offsetDays, itemId)
  SELECT date(new.deadlineDate, '-' || value || ' days'), new.alertTime, value, new.id
  FROM json_each(new.reminderOffsets) WHERE new.status = 'active';`;

/**
 * Entry N takes a database from version N to N + 1, in one transaction. Owners' phones have
 * already run the released ones: add an entry, never edit one.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE categories (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      nameKey TEXT NOT NULL UNIQUE,
      color TEXT NOT NULL,
      sortOrder INTEGER NOT NULL
    )`,

    `CREATE TABLE items (
      id TEXT NOT NULL PRIMARY KEY,
      title TEXT NOT NULL,
      type TEXT NOT NULL,
      categoryId TEXT REFERENCES categories (id) ON DELETE SET NULL,
      merchant TEXT NOT NULL,
      startDate TEXT,
      deadlineDate TEXT NOT NULL,
      amount REAL,
      currency TEXT NOT NULL,
      renewalPeriod TEXT NOT NULL,
      reminderOffsets TEXT NOT NULL,
      alertTime TEXT NOT NULL,
      status TEXT NOT NULL,
      noticeDays INTEGER NOT NULL,
      billingDay INTEGER,
      planPeriod TEXT,
      outcome TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      reference TEXT NOT NULL,
      link TEXT NOT NULL,
      notes TEXT NOT NULL,
      finished INTEGER NOT NULL,
      merchantKey TEXT NOT NULL,
      chargeDate TEXT NOT NULL,
      periodUnitStep INTEGER,
      chargeStep INTEGER,
      chargeOrigin INTEGER,
      searchText TEXT NOT NULL
    )`,
    // Holds all that the list sorts and filters by, so neither has to read the table.
    'CREATE INDEX items_listed ON items (finished, deadlineDate, searchText, type, categoryId)',
    // Lets a launch count the list's sections without reading any searchText.
    'CREATE INDEX items_by_deadline ON items (finished, deadlineDate, type)',
    // These two hold all that the money figures add up, and only the items that can count.
    'CREATE INDEX items_saved ON items (currency, type, amount, outcome) WHERE outcome IS NOT NULL',
    `CREATE INDEX items_billed
      ON items (currency, type, periodUnitStep, chargeStep, chargeOrigin, chargeDate, noticeDays, amount)
      WHERE finished = 0 AND type <> 'warranty'`,
    // Covers the reminder plan's search for alerts in the later periods of renewals.
    `CREATE INDEX items_repeating
      ON items (periodUnitStep, noticeDays, reminderOffsets, deadlineDate, chargeStep, chargeOrigin, alertTime, id)
      WHERE finished = 0 AND chargeStep IS NOT NULL`,
    'CREATE INDEX items_by_category ON items (categoryId)',
    'CREATE INDEX items_by_merchant ON items (merchantKey, type, title, createdAt)',

    `CREATE TABLE attachments (
      id TEXT NOT NULL PRIMARY KEY,
      itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      fileName TEXT NOT NULL,
      mimeType TEXT NOT NULL,
      localPath TEXT NOT NULL UNIQUE,
      sizeBytes INTEGER NOT NULL,
      source TEXT NOT NULL,
      addedAt TEXT NOT NULL
    )`,
    'CREATE INDEX attachments_by_item ON attachments (itemId, addedAt)',

    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      defaultOffsets TEXT NOT NULL,
      defaultAlertTime TEXT NOT NULL,
      lastExportAt TEXT,
      lastBackupAt TEXT,
      notificationPermission TEXT NOT NULL,
      lastCommitId TEXT
    )`,
    `INSERT INTO settings VALUES (1, '[3,1,0]', '09:00', NULL, NULL, 'unknown', NULL)`,

    // The pending notifications and the recently delivered ones. A row can outlive its item.
    `CREATE TABLE scheduled_reminders (
      id TEXT NOT NULL PRIMARY KEY,
      itemId TEXT NOT NULL,
      offsetDays INTEGER NOT NULL,
      fireAt TEXT NOT NULL,
      notificationId TEXT NOT NULL
    ) WITHOUT ROWID`,

    `CREATE TABLE snoozes (
      itemId TEXT NOT NULL PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
      deadlineDate TEXT NOT NULL,
      date TEXT NOT NULL,
      time TEXT NOT NULL
    ) WITHOUT ROWID`,
    `CREATE TRIGGER snooze_dies_with_its_reason AFTER UPDATE ON items
      WHEN new.status <> 'active' OR new.deadlineDate <> old.deadlineDate
      BEGIN DELETE FROM snoozes WHERE itemId = new.id; END`,

    // The days on which active items alert, so that planning finds the soonest without reading all.
    `CREATE TABLE reminder_days (
      fireDate TEXT NOT NULL,
      alertTime TEXT NOT NULL,
      offsetDays INTEGER NOT NULL,
      itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      PRIMARY KEY (fireDate, alertTime, offsetDays, itemId)
    ) WITHOUT ROWID`,
    'CREATE INDEX reminder_days_by_item ON reminder_days (itemId)',
    `CREATE TRIGGER reminder_days_of_new_item AFTER INSERT ON items BEGIN ${FILL_REMINDER_DAYS} END`,
    `CREATE TRIGGER reminder_days_of_changed_item AFTER UPDATE ON items
      BEGIN DELETE FROM reminder_days WHERE itemId = old.id; ${FILL_REMINDER_DAYS} END`,
  ],
];
