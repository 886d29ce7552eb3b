import { keysOf } from "../../../Rules/products/codes.js";

const ADD = "INSERT INTO productCodes SELECT value, new.key FROM json_each(new.codes);";
const REMOVE = `DELETE FROM productCodes
    WHERE code IN (SELECT value FROM json_each(old.codes)) AND productKey = old.key;`;

const fillCodes = async tx => {
    const products = await tx.all("SELECT key, body FROM products");
    await tx.runValues(
        "UPDATE products SET codes = new.column2 FROM (",
        products.map(({ key, body }) => [key, JSON.stringify(keysOf(JSON.parse(body)))]),
        ") AS new WHERE products.key = new.column1",
    );
};

// A product lists the keys of its codes in `codes`, and triggers keep `productCodes` as their index.
export default [
    "DROP INDEX productsBySku",
    "DROP INDEX productsByBarcode",
    "DROP INDEX productsToWatch",
    "ALTER TABLE products DROP COLUMN skuCode",
    "ALTER TABLE products DROP COLUMN barcodeCode",
    "ALTER TABLE products ADD COLUMN tracksStock INTEGER NOT NULL DEFAULT 1",
    "CREATE INDEX productsToWatch ON products (id, reorderLevel, tracksStock) WHERE archived = 0",
    "ALTER TABLE products ADD COLUMN codes TEXT NOT NULL DEFAULT '[]'",
    `CREATE TABLE productCodes (code TEXT NOT NULL, productKey INTEGER NOT NULL,
        PRIMARY KEY (code, productKey)) WITHOUT ROWID`,
    `CREATE TRIGGER productAdded AFTER INSERT ON products BEGIN ${ADD} END`,
    `CREATE TRIGGER productRemoved AFTER DELETE ON products BEGIN ${REMOVE} END`,
    `CREATE TRIGGER productRecoded AFTER UPDATE OF codes ON products WHEN old.codes <> new.codes
        BEGIN ${REMOVE} ${ADD} END`,
    fillCodes,
];
