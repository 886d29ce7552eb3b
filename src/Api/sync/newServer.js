import { allRows } from "../../Database/rows.js";
import { insist } from "../../Rules/Refusal.js";
import { need } from "../act.js";

/**
 * Puts the shop that this owner's device holds onto a server that does not know it, given a one-time
 * code from that server's operator. The next syncs carry the records over.
 */
export const putOnServer = async (shop, code) => {
    need(shop, "manageBusiness");
    insist(shop.historyReady, "notWhole");
    const { copy } = await shop.db.get("SELECT coalesce(base, body) AS copy FROM businesses");
    const business = JSON.parse(copy);
    const members = await allRows(shop.db, "member");
    const owner = members.find(({ userId }) => userId === business.ownerId);
    await shop.request({ method: "post", url: "/sync/move-in", data: { code, business, owner } });
};

/**
 * A server whose folder was copied back may have a deleted business again. Given the ids that this
 * device knows were deleted, its owner repeats the request. Returns whether it did, which signs them out.
 */
export const repeatDeletions = async (client, account, deletedIds) => {
    const revived = account.businesses.find(
        ({ id, role }) => role === "owner" && deletedIds.includes(id),
    );
    if (!revived) return false;
    await client.request({
        method: "post",
        url: "/deletion-request",
        data: {},
        businessId: revived.id,
    });
    return true;
};
