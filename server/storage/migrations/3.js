import { pagesOf } from "../pages.js";

const PAGE = 200;

const alter = ({ schema }) => schema.alterTable("rows").addColumn("party", "text").execute();

const fit = (_table, row) => row;

/** Notes beside each sealed contact whether it is a customer or a supplier. */
const convert = async (trx, keysFor) => {
    for (const { id: businessId } of await trx.selectFrom("businesses").select("id").execute()) {
        const keys = await keysFor(businessId);
        const own = query =>
            query.where("businessId", "=", businessId).where("kind", "=", "contact");
        const contacts = own(trx.selectFrom("rows")).select(["id", "sealed"]);
        for await (const page of pagesOf(contacts, ["id"], PAGE)) {
            const opened = page.map(stored => JSON.parse(keys.unseal(stored.sealed)));
            for (const party of new Set(opened.map(contact => contact.kind))) {
                const ids = opened.filter(({ kind }) => kind === party).map(({ id }) => id);
                await own(trx.updateTable("rows")).where("id", "in", ids).set({ party }).execute();
            }
        }
    }
};

export default { alter, fit, convert };
