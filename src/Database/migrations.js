import { insist } from "../Rules/Refusal.js";

const searchIndex = name =>
    `CREATE VIRTUAL TABLE ${name}Search USING fts5(text, content='', contentless_delete=1,
        detail=none, tokenize='trigram case_sensitive 1')`;

// An editable row keeps what is shown in `body`. While edits wait, `base` keeps the server's copy.
const editable = (table, columns = "") =>
    `CREATE TABLE ${table} (key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
        archived INTEGER NOT NULL, ${columns} body TEXT NOT NULL, base TEXT)`;

const FIRST = [
    "CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID",

    `CREATE TABLE outbox (seq INTEGER PRIMARY KEY, id TEXT NOT NULL, op TEXT NOT NULL,
        state TEXT NOT NULL, revision INTEGER NOT NULL, attempts INTEGER NOT NULL DEFAULT 0,
        lastError TEXT, version INTEGER, acceptedAt INTEGER, payload TEXT NOT NULL)`,
    "CREATE INDEX outboxByState ON outbox (state)",
    `CREATE TABLE edits (outboxSeq INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL,
        body TEXT NOT NULL, PRIMARY KEY (kind, id, outboxSeq)) WITHOUT ROWID`,
    "CREATE INDEX editsByItem ON edits (outboxSeq)",
    "CREATE TABLE drafts (name TEXT PRIMARY KEY, body TEXT NOT NULL)",
    "CREATE TABLE photos (id TEXT PRIMARY KEY, owner TEXT, unsent INTEGER NOT NULL, data TEXT NOT NULL)",
    "CREATE INDEX photosUnsent ON photos (id) WHERE unsent = 1",

    editable("businesses"),
    editable("locations"),
    editable("members"),
    editable("categories"),
    editable(
        "products",
        `sortName TEXT NOT NULL, search TEXT NOT NULL, skuCode TEXT NOT NULL, barcodeCode TEXT,
        categoryId TEXT, reorderLevel INTEGER NOT NULL,`,
    ),
    "CREATE INDEX productsByName ON products (archived, sortName)",
    "CREATE INDEX productsByCategory ON products (categoryId, archived, sortName) WHERE categoryId IS NOT NULL",
    "CREATE INDEX productsBySku ON products (skuCode)",
    "CREATE INDEX productsByBarcode ON products (barcodeCode) WHERE barcodeCode IS NOT NULL",
    editable(
        "contacts",
        `kind TEXT NOT NULL, sortName TEXT NOT NULL, search TEXT NOT NULL, mergedInto TEXT,
        rootId TEXT, balance INTEGER NOT NULL DEFAULT 0, oldestDue TEXT,`,
    ),
    "CREATE INDEX contactsByName ON contacts (kind, archived, sortName)",
    "CREATE INDEX contactsByBalance ON contacts (kind, balance DESC, sortName) WHERE balance <> 0",
    "CREATE INDEX contactsByDue ON contacts (kind, oldestDue, sortName) WHERE oldestDue IS NOT NULL",
    "CREATE INDEX contactsByPhone ON contacts (body ->> 'phone') WHERE body ->> 'phone' IS NOT NULL",
    "CREATE INDEX contactsByPhone2 ON contacts (body ->> 'phone2') WHERE body ->> 'phone2' IS NOT NULL",
    "CREATE INDEX contactsMerged ON contacts (mergedInto) WHERE mergedInto IS NOT NULL",
    "CREATE INDEX contactsByRoot ON contacts (rootId) WHERE rootId IS NOT NULL",
    editable(
        "orders",
        "locationId TEXT NOT NULL, status TEXT NOT NULL, createdAt INTEGER NOT NULL,",
    ),
    "CREATE INDEX ordersByStatus ON orders (status, createdAt)",
    editable(
        "expenses",
        `date TEXT NOT NULL, locationId TEXT NOT NULL, category TEXT NOT NULL, method TEXT NOT NULL,
        amount INTEGER NOT NULL,`,
    ),
    "CREATE INDEX expensesByDate ON expenses (archived, date, locationId, category, method, amount)",
    searchIndex("product"),
    searchIndex("customer"),
    searchIndex("supplier"),

    // `kind` is "partial" for a record of which this member gets only the effects.
    `CREATE TABLE documents (key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, kind TEXT NOT NULL,
        date TEXT NOT NULL, at INTEGER NOT NULL, locationId TEXT, contactId TEXT, userId TEXT,
        number TEXT, total INTEGER, outboxSeq INTEGER, body TEXT NOT NULL)`,
    "CREATE INDEX documentsByKind ON documents (kind, date, at)",
    `CREATE INDEX documentsByContact ON documents (contactId, kind, date, at, total)
        WHERE contactId IS NOT NULL`,
    `CREATE INDEX salesByCounter ON documents (CAST(substr(number, instr(number, '-') + 1) AS INTEGER))
        WHERE kind = 'sale'`,
    "CREATE INDEX documentsByTime ON documents (at, kind) WHERE kind <> 'partial'",
    "CREATE INDEX documentsUnsettled ON documents (outboxSeq) WHERE outboxSeq IS NOT NULL",

    // Everything below is a cache of the documents.
    `CREATE TABLE links (targetId TEXT NOT NULL, documentId TEXT NOT NULL, kind TEXT NOT NULL,
        PRIMARY KEY (targetId, documentId)) WITHOUT ROWID`,
    "CREATE INDEX linksByKind ON links (kind)",
    `CREATE TABLE movements (date TEXT NOT NULL, documentId TEXT NOT NULL, n INTEGER NOT NULL,
        at INTEGER NOT NULL, type TEXT NOT NULL, productId TEXT NOT NULL, locationId TEXT NOT NULL,
        qty INTEGER NOT NULL, sold INTEGER NOT NULL, revenue INTEGER NOT NULL, cost INTEGER NOT NULL,
        PRIMARY KEY (date, documentId, n)) WITHOUT ROWID`,
    "CREATE INDEX movementsReceived ON movements (productId, at) WHERE type = 'receive'",
    "CREATE INDEX movementsLost ON movements (date, locationId, cost) WHERE type IN ('adjust', 'count')",
    `CREATE TABLE counts (productId TEXT NOT NULL, locationId TEXT NOT NULL, at INTEGER NOT NULL,
        documentId TEXT NOT NULL, date TEXT NOT NULL, expiry TEXT, unitCost INTEGER NOT NULL,
        drift INTEGER NOT NULL, PRIMARY KEY (productId, locationId, at, documentId)) WITHOUT ROWID`,
    "CREATE INDEX countsByTime ON counts (at)",
    "CREATE INDEX countsDrifted ON counts (date) WHERE drift <> 0",
    `CREATE TABLE levels (productId TEXT NOT NULL, locationId TEXT NOT NULL, qty INTEGER NOT NULL,
        PRIMARY KEY (productId, locationId)) WITHOUT ROWID`,
    `CREATE TABLE lots (productId TEXT NOT NULL, locationId TEXT NOT NULL, expiry TEXT NOT NULL,
        qty INTEGER NOT NULL, PRIMARY KEY (productId, locationId, expiry)) WITHOUT ROWID`,
    "CREATE INDEX lotsByExpiry ON lots (locationId, expiry) WHERE qty > 0",
    `CREATE TABLE entries (contactId TEXT NOT NULL, date TEXT NOT NULL, at INTEGER NOT NULL,
        id TEXT NOT NULL, kind TEXT NOT NULL, number TEXT, amount INTEGER NOT NULL, due TEXT,
        bills TEXT, reverses TEXT, PRIMARY KEY (contactId, date, at, id)) WITHOUT ROWID`,
    `CREATE TABLE bills (accountId TEXT NOT NULL, id TEXT NOT NULL, contactId TEXT NOT NULL,
        party TEXT NOT NULL, kind TEXT NOT NULL, number TEXT, date TEXT NOT NULL, at INTEGER NOT NULL,
        due TEXT NOT NULL, amount INTEGER NOT NULL, open INTEGER NOT NULL,
        PRIMARY KEY (accountId, id)) WITHOUT ROWID`,
    `CREATE TABLE dues (party TEXT NOT NULL, due TEXT NOT NULL, open INTEGER NOT NULL,
        PRIMARY KEY (party, due)) WITHOUT ROWID`,
    `CREATE TRIGGER billOpened AFTER INSERT ON bills BEGIN
        INSERT INTO dues VALUES (new.party, new.due, new.open)
        ON CONFLICT DO UPDATE SET open = open + excluded.open; END`,
    `CREATE TRIGGER billClosed AFTER DELETE ON bills BEGIN
        UPDATE dues SET open = open - old.open WHERE party = old.party AND due = old.due;
        DELETE FROM dues WHERE party = old.party AND due = old.due AND open = 0; END`,
    `CREATE TABLE days (date TEXT NOT NULL, locationId TEXT NOT NULL, saleCount INTEGER,
        sales INTEGER, returns INTEGER, discount INTEGER, tax INTEGER, taxBase INTEGER, cost INTEGER,
        credit INTEGER, writeOffs INTEGER, cashSales INTEGER, cashIn INTEGER, cashOut INTEGER,
        cardSales INTEGER, cardIn INTEGER, cardOut INTEGER, transferSales INTEGER,
        transferIn INTEGER, transferOut INTEGER, PRIMARY KEY (date, locationId)) WITHOUT ROWID`,
];

const SECOND = [
    // A page of purchase history, and its totals, are read from this index alone.
    "DROP INDEX documentsByContact",
    `CREATE INDEX documentsByContact ON documents
        (contactId, kind, date, at, total, id, number, json_array_length(body, '$.lines'))
        WHERE contactId IS NOT NULL`,
    "CREATE INDEX productsToWatch ON products (id, reorderLevel) WHERE archived = 0",
    `INSERT INTO links SELECT body ->> 'orderId', id, kind FROM documents
        WHERE kind = 'delivery' AND body ->> 'orderId' IS NOT NULL`,
];

/** Append only: a file's format version is the number of these that it has been through. */
export const MIGRATIONS = [FIRST, SECOND];

export const migrate = (db, migrations = MIGRATIONS) =>
    db.transaction(async tx => {
        const { user_version: version } = await tx.get("SELECT * FROM pragma_user_version");
        insist(version <= migrations.length, "newerData");
        if (version === migrations.length) return;
        for (const statement of migrations.slice(version).flat()) await tx.run(statement);
        await tx.run(`PRAGMA user_version = ${migrations.length}`);
    });
