export default [
    `CREATE TABLE supplies (productId TEXT NOT NULL, at INTEGER NOT NULL, documentId TEXT NOT NULL,
        n INTEGER NOT NULL, supplierId TEXT NOT NULL, qty INTEGER NOT NULL, packId TEXT,
        PRIMARY KEY (productId, at, documentId, n)) WITHOUT ROWID`,
    `CREATE TABLE deliveries (kind TEXT NOT NULL, locationId TEXT NOT NULL, date TEXT NOT NULL,
        at INTEGER NOT NULL, documentId TEXT NOT NULL, supplierId TEXT, search TEXT NOT NULL,
        PRIMARY KEY (kind, locationId, date, at, documentId)) WITHOUT ROWID`,
];
