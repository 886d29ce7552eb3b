const totals = table =>
    `CREATE TABLE ${table} (date TEXT NOT NULL, locationId TEXT NOT NULL, measure TEXT NOT NULL,
        key TEXT NOT NULL, amount INTEGER NOT NULL,
        PRIMARY KEY (date, locationId, measure, key)) WITHOUT ROWID`;

export default ["DROP TABLE days", totals("days"), totals("months")];
