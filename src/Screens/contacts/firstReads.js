import { hasContacts, searchContacts } from "../../Api/contacts/contacts";
import { getOwed, getStatementSummary, listStatementLines } from "../../Api/contacts/ledger";
import { listAreas } from "../../Api/contacts/rounds";
import { periodOf } from "../../Config/periods";
import { readPage } from "./page/readPage";

const FIRST_SORT = { owing: "balance", overdue: "overdue" };

export const firstSortOf = filter => FIRST_SORT[filter] ?? "name";

/** What each screen reads as it opens with these params, for `useOpener`. */
export const FIRST_READS = {
    Contacts: ({ kind, filter = "all" }) => [
        [hasContacts, kind],
        [listAreas, kind],
        [getOwed, kind, { area: null }],
        [
            searchContacts,
            { kind, query: "", filter, area: null, sort: firstSortOf(filter), offset: 0 },
        ],
    ],
    Contact: ({ id }) => [[readPage, id]],
    Statement: ({ id }) => [
        [getStatementSummary, id, periodOf("all")],
        [listStatementLines, { contactId: id, ...periodOf("all"), query: "", offset: 0 }],
    ],
};
