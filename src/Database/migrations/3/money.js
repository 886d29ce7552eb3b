export default [
    "DROP TABLE days",
    `CREATE TABLE days (date TEXT NOT NULL, locationId TEXT NOT NULL, measure TEXT NOT NULL,
        key TEXT NOT NULL, amount INTEGER NOT NULL,
        PRIMARY KEY (date, locationId, measure, key)) WITHOUT ROWID`,
];
