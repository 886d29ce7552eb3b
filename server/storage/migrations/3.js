import { pagesOf } from "../pages.js";

const PAGE = 200;

const alter = async ({ schema }) => {
    await schema.alterTable("rows").addColumn("party", "text").execute();
    // A backlog of sales finds its contacts' parties here, without reading their rows.
    const columns = ["businessId", "kind", "id", "party"];
    await schema.createIndex("rows_party").on("rows").columns(columns).execute();
};

const fit = (_table, row) => row;

const contactsOf = (query, businessId) =>
    query.where("businessId", "=", businessId).where("kind", "=", "contact");

/** Notes beside each of these sealed contacts whether it is a customer or a supplier. */
export const noteParties = async (trx, businessId, contacts) => {
    for (const party of new Set(contacts.map(contact => contact.kind))) {
        const ids = contacts.filter(({ kind }) => kind === party).map(({ id }) => id);
        await contactsOf(trx.updateTable("rows"), businessId)
            .where("id", "in", ids)
            .set({ party })
            .execute();
    }
};

/** Those that the migration before has opened in the same run are done already. */
const convert = async (trx, keysFor) => {
    for (const { id: businessId } of await trx.selectFrom("businesses").select("id").execute()) {
        const keys = await keysFor(businessId);
        const contacts = contactsOf(trx.selectFrom("rows"), businessId)
            .where("party", "is", null)
            .select(["id", "sealed"]);
        for await (const page of pagesOf(contacts, ["id"], PAGE)) {
            await noteParties(
                trx,
                businessId,
                page.map(stored => JSON.parse(keys.unseal(stored.sealed))),
            );
        }
    }
};

export default { alter, fit, convert };
