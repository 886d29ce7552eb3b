import { bodyOf } from "../../Database/rows.js";
import { DAY_MS } from "../../Rules/dates.js";
import { FREE_LIMITS, isPro } from "../../Rules/business/plans.js";
import { DOCUMENTS } from "../../Rules/records/registry.js";
import { need } from "../act.js";
import { pagedSql } from "../paging.js";

const kindsIn = group => Object.keys(DOCUMENTS).filter(kind => DOCUMENTS[kind].group === group);

export const ACTIVITY_GROUPS = Object.fromEntries(
    ["selling", "money", "stock", "changes"].map(group => [group, kindsIn(group)]),
);

/**
 * A page of what was done, latest first, each with the email that it was done `by`. `group` is a
 * key of ACTIVITY_GROUPS, or nothing for all. The free plan goes back 30 days.
 */
export const listActivity = async (shop, options = {}) => {
    need(shop, "seeActivity");
    const since = isPro(shop.business) ? 0 : shop.now() - FREE_LIMITS.activityDays * DAY_MS;
    const kinds = ACTIVITY_GROUPS[options.group] ?? [];
    const members = await shop.db.all(
        "SELECT body ->> 'userId' AS userId, body ->> 'email' AS email FROM members",
    );
    const emails = new Map(members.map(({ userId, email }) => [userId, email]));
    return pagedSql(
        shop.db,
        options,
        `SELECT body, outboxSeq FROM documents INDEXED BY documentsByTime
        WHERE kind <> 'partial' AND at >= ? ${kinds.length ? `AND kind IN (${kinds.map(() => "?")})` : ""}
        ORDER BY at DESC, kind DESC`,
        [since, ...kinds],
        stored => {
            const doc = bodyOf(stored);
            return { ...doc, by: emails.get(doc.userId), unsynced: stored.outboxSeq !== null };
        },
    );
};
