const flag = (column: string): string =>
  `CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' ELSE 'null' END`;
const quoted = (column: string): string =>
  `json_quote(iif(typeof(${column}) = 'blob', NULL, ${column}))`;

const FORMAT_1_SETTINGS = [
  ...['stringCount', 'tuningId', 'labelMode', 'strumMs', 'arpMs', 'maxFret', 'maxStretch'].map(
    (key) => [key, quoted(key)],
  ),
  ...['leftHanded', 'haptics'].map((key) => [key, flag(key)]),
];

/** Entry n holds the statements that take format n to n + 1. Released entries never change. */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     stringCount INTEGER NOT NULL,
     tuningId TEXT NOT NULL,
     leftHanded INTEGER NOT NULL,
     labelMode TEXT NOT NULL,
     strumMs INTEGER NOT NULL,
     arpMs INTEGER NOT NULL,
     haptics INTEGER NOT NULL,
     maxFret INTEGER NOT NULL,
     maxStretch INTEGER NOT NULL,
     tempoBpm INTEGER NOT NULL
   );
   CREATE TABLE tunings (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     stringCount INTEGER NOT NULL,
     pitches TEXT NOT NULL
   );
   CREATE TABLE progressions (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     tuningId TEXT NOT NULL,
     stringCount INTEGER NOT NULL,
     pitches TEXT NOT NULL,
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     deletedAt INTEGER
   );
   CREATE TABLE progression_steps (
     id TEXT PRIMARY KEY NOT NULL,
     progressionId TEXT NOT NULL REFERENCES progressions (id) ON DELETE CASCADE,
     position INTEGER NOT NULL,
     chordName TEXT NOT NULL,
     voicing TEXT,
     pinned INTEGER NOT NULL,
     UNIQUE (progressionId, position)
   );`,
  ],
  [
    'ALTER TABLE progressions ADD COLUMN capo INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE progressions ADD COLUMN tempoBpm INTEGER NOT NULL DEFAULT 80',
    'ALTER TABLE progressions ADD COLUMN beatsPerBar INTEGER NOT NULL DEFAULT 4',
    "ALTER TABLE progressions ADD COLUMN style TEXT NOT NULL DEFAULT 'familiar'",
    "ALTER TABLE progressions ADD COLUMN pattern TEXT NOT NULL DEFAULT 'chord'",
    'ALTER TABLE progressions ADD COLUMN stepCount INTEGER NOT NULL DEFAULT 0',
    "ALTER TABLE progressions ADD COLUMN opening TEXT NOT NULL DEFAULT ''",
    // Last, so that SQLite need not page through it to read the list.
    "ALTER TABLE progressions ADD COLUMN steps TEXT NOT NULL DEFAULT '[]'",
    `UPDATE progressions SET
       tempoBpm = coalesce((SELECT tempoBpm FROM settings), 80),
       stepCount = (SELECT count(*) FROM progression_steps WHERE progressionId = progressions.id),
       opening = (SELECT coalesce(group_concat(chordName, ' '), '') FROM (
         SELECT chordName FROM progression_steps WHERE progressionId = progressions.id
         GROUP BY chordName ORDER BY min(position) LIMIT 8)),
       steps = (SELECT json_group_array(json_object(
           'id', CAST(id AS TEXT),
           'chordName', CAST(chordName AS TEXT),
           'beats', 4,
           'voicing', json(iif(json_valid(voicing), voicing, json_quote(voicing))),
           'pinned', json(${flag('pinned')})))
         FROM (SELECT id, chordName, CAST(voicing AS TEXT) AS voicing, pinned FROM progression_steps
               WHERE progressionId = progressions.id ORDER BY position))`,
    'DROP TABLE progression_steps',
    'ALTER TABLE settings RENAME TO old_settings',
    'CREATE TABLE settings (id TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
    ...FORMAT_1_SETTINGS.map(
      ([key, value]) => `INSERT INTO settings SELECT '${key}', ${value} FROM old_settings`,
    ),
    'DROP TABLE old_settings',
  ],
  [
    // The table is built again to keep the long columns last.
    'ALTER TABLE progressions RENAME TO old_progressions',
    `CREATE TABLE progressions (
       id TEXT PRIMARY KEY NOT NULL,
       name TEXT NOT NULL,
       tuningId TEXT NOT NULL,
       stringCount INTEGER NOT NULL,
       pitches TEXT NOT NULL,
       createdAt INTEGER NOT NULL,
       updatedAt INTEGER NOT NULL,
       deletedAt INTEGER,
       capo INTEGER NOT NULL,
       tempoBpm INTEGER NOT NULL,
       beatsPerBar INTEGER NOT NULL,
       style TEXT NOT NULL,
       pattern TEXT NOT NULL,
       swing INTEGER NOT NULL,
       scrollSpeed INTEGER NOT NULL,
       settledUnder TEXT NOT NULL,
       stepCount INTEGER NOT NULL,
       chords TEXT NOT NULL,
       notes TEXT NOT NULL DEFAULT '',
       steps TEXT NOT NULL DEFAULT '[]'
     )`,
    `INSERT INTO progressions
       SELECT id, name, tuningId, stringCount, pitches, createdAt, updatedAt, deletedAt, capo,
         tempoBpm, beatsPerBar, style, pattern, 0, 5, '', stepCount,
         coalesce((SELECT group_concat(json_extract(value, '$.chordName'), ' ')
                   FROM json_each(iif(json_valid(steps), steps, '[]')) WHERE type = 'object'), opening),
         '', steps
       FROM old_progressions`,
    'DROP TABLE old_progressions',
    `CREATE TABLE stars (
       id TEXT PRIMARY KEY NOT NULL,
       chordName TEXT NOT NULL,
       pitches TEXT NOT NULL,
       voicing TEXT NOT NULL,
       position INTEGER NOT NULL
     )`,
    'CREATE TABLE sets (id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, songIds TEXT NOT NULL)',
  ],
  [
    'ALTER TABLE progressions RENAME TO old_progressions',
    `CREATE TABLE progressions (
       id TEXT PRIMARY KEY NOT NULL,
       name TEXT NOT NULL,
       artist TEXT NOT NULL,
       tuningId TEXT NOT NULL,
       pitches TEXT NOT NULL,
       createdAt INTEGER NOT NULL,
       updatedAt INTEGER NOT NULL,
       deletedAt INTEGER,
       capo INTEGER NOT NULL,
       key TEXT NOT NULL,
       tempoBpm INTEGER NOT NULL,
       beatsPerBar INTEGER NOT NULL,
       style TEXT NOT NULL,
       pattern TEXT NOT NULL,
       strum TEXT NOT NULL,
       swing INTEGER NOT NULL,
       scrollSpeed INTEGER NOT NULL,
       acceptedUnder TEXT NOT NULL,
       stepCount INTEGER NOT NULL,
       chords TEXT NOT NULL,
       words TEXT NOT NULL DEFAULT '',
       notes TEXT NOT NULL DEFAULT '',
       body TEXT NOT NULL DEFAULT '[]'
     )`,
    // The steps stay as they are, and become sections when the song is opened.
    `INSERT INTO progressions
       SELECT id, name, '', tuningId, pitches, createdAt, updatedAt, deletedAt, capo, '', tempoBpm,
         beatsPerBar, style, pattern, '', swing, scrollSpeed, settledUnder, stepCount, chords,
         coalesce((SELECT trim(group_concat(
                     iif(json_extract(value, '$.section') IS NULL, '', char(10)) ||
                     coalesce(json_extract(value, '$.words'), ''), ''), char(10))
                   FROM json_each(iif(instr(steps, '"words"') AND json_valid(steps), steps, '[]'))
                   WHERE type = 'object'), ''),
         notes, steps
       FROM old_progressions`,
    'DROP TABLE old_progressions',
    'ALTER TABLE tunings DROP COLUMN stringCount',
    'ALTER TABLE sets RENAME COLUMN songIds TO entries',
    `UPDATE sets SET entries = (
       SELECT json_group_array(json_object('songId', value, 'shift', 0, 'capo', NULL))
       FROM json_each(sets.entries))
     WHERE json_type(iif(json_valid(entries), entries, 'null')) = 'array'`,
    `INSERT OR IGNORE INTO settings
       SELECT 'earlierTuningIds', '[' || value || ']' FROM settings WHERE id = 'otherTuningId'`,
    "DELETE FROM settings WHERE id = 'otherTuningId'",
  ],
];
