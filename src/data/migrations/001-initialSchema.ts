// A released migration never changes, so its limits and enums are literals.
export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE plants (
    id TEXT PRIMARY KEY NOT NULL,
    nickname TEXT NOT NULL CHECK (length(nickname) BETWEEN 1 AND 40),
    species_id TEXT NOT NULL,
    species_name TEXT NOT NULL DEFAULT '' CHECK (length(species_name) <= 60),
    location TEXT NOT NULL DEFAULT '' CHECK (length(location) <= 40),
    pot_diameter_cm INTEGER NOT NULL CHECK (pot_diameter_cm BETWEEN 5 AND 80),
    acquired_on TEXT NOT NULL,
    photo_uri TEXT,
    notes TEXT NOT NULL DEFAULT '' CHECK (length(notes) <= 2000),
    water_interval_days INTEGER CHECK (water_interval_days BETWEEN 1 AND 365),
    fertilise_interval_days INTEGER CHECK (fertilise_interval_days BETWEEN 1 AND 365),
    postponed_on TEXT,
    postponed_until TEXT,
    dismissed_interval_days INTEGER,
    archived_at INTEGER,
    archive_reason TEXT CHECK (archive_reason IN ('died', 'givenAway')),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    CHECK ((postponed_on IS NULL) = (postponed_until IS NULL)),
    CHECK ((archived_at IS NULL) = (archive_reason IS NULL))
  ) STRICT`,

  `CREATE TABLE care_events (
    id TEXT PRIMARY KEY NOT NULL,
    plant_id TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('water', 'fertilise', 'repot', 'treat', 'other')),
    at INTEGER NOT NULL,
    note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 500)
  ) STRICT`,
  'CREATE INDEX care_events_by_plant_type ON care_events (plant_id, type, at)',
  'CREATE INDEX care_events_by_type ON care_events (type, at)',

  `CREATE TABLE diary_entries (
    id TEXT PRIMARY KEY NOT NULL,
    plant_id TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
    entry_on TEXT NOT NULL,
    text TEXT NOT NULL DEFAULT '' CHECK (length(text) <= 1000),
    height_cm REAL CHECK (height_cm > 0),
    photo_uri TEXT,
    created_at INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX diary_entries_by_plant ON diary_entries (plant_id, entry_on, created_at)',
  'CREATE INDEX diary_entries_by_photo ON diary_entries (photo_uri) WHERE photo_uri IS NOT NULL',

  `CREATE TABLE airing_windows (
    id TEXT PRIMARY KEY NOT NULL,
    start_time TEXT NOT NULL UNIQUE,
    minutes INTEGER NOT NULL CHECK (minutes BETWEEN 5 AND 120),
    remind INTEGER NOT NULL CHECK (remind IN (0, 1))
  ) STRICT`,

  `CREATE TABLE routine_tasks (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    title TEXT NOT NULL DEFAULT '' CHECK (length(title) <= 60),
    plant_id TEXT REFERENCES plants (id) ON DELETE CASCADE,
    airing_window_id TEXT REFERENCES airing_windows (id) ON DELETE CASCADE,
    source TEXT NOT NULL CHECK (source IN ('water', 'fertilise', 'airing', 'custom')),
    sort_order INTEGER NOT NULL,
    done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1)),
    UNIQUE (plant_id, date, source),
    UNIQUE (airing_window_id, date)
  ) STRICT`,
  'CREATE INDEX routine_tasks_by_date ON routine_tasks (date, sort_order)',

  `CREATE TABLE settings_rollback (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    settings TEXT NOT NULL
  ) STRICT`,
];
