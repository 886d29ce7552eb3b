import { costPriceOfEdit, costPriceOfProduct } from "../../../Formats/3/stock.js";

const SUMS = `qty INTEGER NOT NULL, value INTEGER NOT NULL, sold INTEGER NOT NULL,
    revenue INTEGER NOT NULL, cost INTEGER NOT NULL, uncosted INTEGER NOT NULL`;

// A new product's cost is not in its edit, so one that is still unsent takes it from the outbox.
const PRODUCT_EDITS = `SELECT body, outboxSeq, payload -> 'patch' AS patch FROM documents
    LEFT JOIN outbox ON seq = outboxSeq WHERE kind = 'edit' AND body ->> 'entity' = 'product'`;

/** Adds the dated cost prices that the server's migration makes too, so that costs are right offline. */
const addCostPrices = async tx => {
    const products = await tx.all("SELECT coalesce(base, body) AS pulled FROM products");
    const made = [
        ...products.map(({ pulled }) => [costPriceOfProduct(JSON.parse(pulled)), null]),
        ...(await tx.all(PRODUCT_EDITS)).map(({ body, outboxSeq, patch }) => {
            return [costPriceOfEdit({ patch: JSON.parse(patch), ...JSON.parse(body) }), outboxSeq];
        }),
    ];
    await tx.runValues(
        "INSERT INTO documents (id, kind, date, at, userId, outboxSeq, body)",
        made
            .filter(([doc]) => doc)
            .map(([doc, outboxSeq]) => {
                const { id, kind, date, at, userId = null } = doc;
                return [id, kind, date, at, userId, outboxSeq, JSON.stringify(doc)];
            }),
    );
};

// Database/stock/stored.js says what these tables hold.
export default [
    ...["movements", "counts", "levels", "lots"].map(table => `DROP TABLE ${table}`),
    `CREATE TABLE movements (date TEXT NOT NULL, documentId TEXT NOT NULL, n INTEGER NOT NULL,
        locationId TEXT NOT NULL, productId TEXT NOT NULL, at INTEGER NOT NULL, type TEXT NOT NULL,
        ${SUMS}, levelAfter INTEGER NOT NULL, valueAfter INTEGER NOT NULL, previous TEXT, more TEXT,
        PRIMARY KEY (date, documentId, n, locationId)) WITHOUT ROWID`,
    "CREATE INDEX movementsReceived ON movements (productId, at) WHERE type = 'receive'",
    "CREATE INDEX movementsCounted ON movements (productId, at) WHERE type = 'count'",
    `CREATE INDEX movementsReturned ON movements (more ->> '$.given.origin')
        WHERE type IN ('return', 'return_away')`,
    `CREATE INDEX movementsToRestate ON movements (locationId)
        WHERE type IN ('transfer_out', 'return_away') AND more ->> '$.outcome.restate' IS NOT NULL`,
    `CREATE TABLE costPrices (productId TEXT NOT NULL, at INTEGER NOT NULL, documentId TEXT NOT NULL,
        n INTEGER NOT NULL, body TEXT NOT NULL,
        PRIMARY KEY (productId, at, documentId, n)) WITHOUT ROWID`,
    `CREATE TABLE levels (productId TEXT NOT NULL, locationId TEXT NOT NULL, month TEXT NOT NULL,
        ${SUMS}, expiry TEXT, foldedAt INTEGER NOT NULL, last TEXT NOT NULL, more TEXT,
        PRIMARY KEY (productId, locationId)) WITHOUT ROWID`,
    `CREATE TABLE monthEnds (productId TEXT NOT NULL, locationId TEXT NOT NULL, month TEXT NOT NULL,
        ${SUMS}, PRIMARY KEY (productId, locationId, month)) WITHOUT ROWID`,
    addCostPrices,
];
