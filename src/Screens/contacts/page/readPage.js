import { listMergedIn } from "../../../Api/contacts/duplicates";
import { listHistory } from "../../../Api/contacts/history";
import { getStanding, listLatestLines } from "../../../Api/contacts/ledger";
import { atOneMoment } from "../../../Api/together";

const LATEST = 5;

const readSideBySide = async (shop, id) => {
    const [account, lines, own] = await Promise.all([
        getStanding(shop, id),
        shop.historyReady ? listLatestLines(shop, id, LATEST) : [],
        listMergedIn(shop, id),
    ]);
    const merged = account.id === id ? own : await listMergedIn(shop, account.id);
    // Someone who always pays at once has no entries, and their purchases are shown instead.
    const history =
        lines.length === 0 && (await listHistory(shop, { contactId: id, limit: LATEST }));
    return { account, lines, merged, purchases: history.items ?? [] };
};

/** Everything on a contact's page. */
export const readPage = (shop, id) => atOneMoment(shop, still => readSideBySide(still, id));
