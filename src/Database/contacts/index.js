import { activeContactIds, refreshAccounts, settleAccounts } from "./accounts.js";
import { postEntries } from "./entries.js";
import { contactSearchText } from "../../Rules/contacts/searchText.js";
import { fold } from "../../Rules/search.js";

export const rows = {
    contact: {
        table: "contacts",
        index: row => `${row.kind}Search`,
        columns: row => ({
            sortName: fold(row.name),
            search: contactSearchText(row),
            kind: row.kind,
            mergedInto: row.mergedInto ?? null,
        }),
    },
};

export const caches = [
    {
        tables: ["entries", "bills", "dues"],
        begin: () => ({ entries: [], accounts: new Set(), merges: new Set() }),
        post: postEntries,
        finish: settleAccounts,
        async rebuilt({ tx }) {
            await tx.run("UPDATE contacts SET balance = 0, oldestDue = NULL");
            await refreshAccounts(tx, await activeContactIds(tx));
        },
    },
];
