import { activeContactIds, replayAccounts, settleAccounts } from "./accounts.js";
import { refreshDetails } from "./details.js";
import { postEntries } from "./entries.js";
import { areaKey, contactSearchText } from "../../Rules/contacts/searchText.js";
import { fold } from "../../Rules/search.js";

export const rows = {
    contact: {
        table: "contacts",
        index: row => `${row.kind}Search`,
        columns: row => ({
            sortName: fold(row.name),
            search: contactSearchText(row),
            kind: row.kind,
            area: areaKey(row.area),
            mergedInto: row.mergedInto ?? null,
        }),
    },
};

export const caches = [
    {
        tables: ["entries", "bills", "dues", "writtenOff", "recoveries"],
        begin: () => ({ entries: [], accounts: new Set(), merges: new Set() }),
        post: postEntries,
        finish: settleAccounts,
        async rebuilt(change) {
            const { tx } = change;
            change.entries = [];
            await tx.run("UPDATE contacts SET balance = 0, oldestDue = NULL");
            await replayAccounts(change, await activeContactIds(tx));
            await refreshDetails(tx);
        },
    },
];
