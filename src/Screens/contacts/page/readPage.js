import { listMergedIn } from "../../../Api/contacts/duplicates";
import { listHistory } from "../../../Api/contacts/history";
import { getStanding, listLatestLines } from "../../../Api/contacts/ledger";

const LATEST = 5;

/** Everything on a contact's page. */
export const readPage = async (shop, id) => {
    const account = await getStanding(shop, id);
    const [merged, lines] = await Promise.all([
        listMergedIn(shop, account.id),
        shop.historyReady ? listLatestLines(shop, id, LATEST) : [],
    ]);
    // Someone who always pays at once has no entries, and their purchases are shown instead.
    const history =
        lines.length === 0 && (await listHistory(shop, { contactId: id, limit: LATEST }));
    return { account, lines, merged, purchases: history.items ?? [] };
};
