import { toFormat3 } from "../../../src/Formats/3/index.js";
import { costPriceOfEdit, costPriceOfProduct } from "../../../src/Formats/3/stock.js";
import { codesOf } from "../../../src/Rules/products/codes.js";
import { applyEdit, standInFor } from "../../../src/Rules/records/edits.js";
import { holdsAmounts } from "../../../src/Rules/sync/currency.js";
import { openRecords } from "../../books/sealedRecords.js";
import { pagesOf } from "../pages.js";
import { prepared } from "../prepared.js";
import { noteParties } from "./3.js";

const PAGE = 200;

const alter = async ({ schema }) => {
    const required = column => column.notNull();
    const statements = [
        schema.alterTable("businesses").dropColumn("foldedVersion"),
        schema
            .alterTable("businesses")
            .addColumn("hasAmounts", "integer", column => column.notNull().defaultTo(0)),
        schema.alterTable("memberships").addColumn("handedIn", "text"),
        schema
            .createTable("moveCodes")
            .addColumn("tokenHash", "text", column => column.primaryKey())
            .addColumn("expiresAt", "bigint", required),
    ];
    for (const statement of statements) await statement.execute();
};

const fit = (_table, { foldedVersion: _, ...row }) => row;

/** A debt that was recorded for a refused customer is listed under a stand-in. */
const addStandIns = async (records, docs, contacts) => {
    const named = docs.filter(doc => doc.contactId && doc.party);
    if (named.length === 0) return;
    const ids = named.map(doc => doc.contactId);
    const known = new Set((await contacts.where("id", "in", ids).execute()).map(({ id }) => id));
    for (const doc of named) {
        if (!known.has(doc.contactId)) records.putRow("contact", applyEdit(null, standInFor(doc)));
        known.add(doc.contactId);
    }
};

/** Of two products with one code, the first keeps it. */
const addCodes = async (records, product) => {
    const codeKeys = codesOf(product).map(({ key }) => key);
    const taken = await records.codeOwners(codeKeys);
    await records.moveCodes(
        product.id,
        [],
        codeKeys.filter(key => !taken.has(key)),
    );
};

const convertBusiness = async (trx, keys, { id: businessId, version: lastOld }) => {
    const counters = { version: lastOld, hasAmounts: 0 };
    const own = query => query.where("businessId", "=", businessId);

    /** Rewrites a table's old records. `add(records, page)` appends what else each page gives rise to. */
    const rewrite = async (table, convert, add) => {
        const old = own(trx.selectFrom(table)).selectAll().where("version", "<=", lastOld);
        const update = prepared((db, version, sealed) =>
            own(db.updateTable(table)).where("version", "=", version).set({ sealed }),
        );
        for await (const page of pagesOf(old, ["version"], PAGE)) {
            for (const stored of page) {
                const text = keys.unseal(stored.sealed);
                stored.old = JSON.parse(text);
                const converted = JSON.stringify(convert(stored));
                if (converted !== text) await update(trx, stored.version, keys.seal(converted));
            }
            const records = openRecords({ trx, keys, businessId, version: counters.version });
            await add(records, page);
            await records.save();
            counters.version = records.version;
        }
    };

    await rewrite(
        "documents",
        ({ old }) => toFormat3.document(old),
        (records, page) => {
            const docs = page.map(({ old }) => old);
            if (docs.some(holdsAmounts)) counters.hasAmounts = 1;
            for (const price of docs.map(costPriceOfEdit)) if (price) records.appendDocument(price);
            const contacts = own(trx.selectFrom("rows")).select("id").where("kind", "=", "contact");
            return addStandIns(records, docs, contacts);
        },
    );
    await rewrite(
        "rows",
        ({ kind, old }) => toFormat3.row(kind, old),
        async (records, page) => {
            const contacts = page.filter(({ kind }) => kind === "contact").map(({ old }) => old);
            await noteParties(trx, businessId, contacts);
            for (const { old: product, version } of page.filter(({ kind }) => kind === "product")) {
                await addCodes(records, product);
                // Under its row's version it reaches a new device in its turn. After all the
                // history, it would have the product's stock folded a second time.
                const price = costPriceOfProduct(product);
                if (price) records.appendDocument(price, version);
            }
        },
    );
    await trx.updateTable("businesses").set(counters).where("id", "=", businessId).execute();
};

const convert = async (trx, keysFor) => {
    await trx.deleteFrom("rows").where("kind", "=", "costing").execute();
    for (const table of ["codes", "refusals"]) await trx.deleteFrom(table).execute();
    for (const business of await trx.selectFrom("businesses").select(["id", "version"]).execute()) {
        await convertBusiness(trx, await keysFor(business.id), business);
    }
};

export default { alter, fit, convert };
