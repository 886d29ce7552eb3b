import { byPerson } from "../../Database/counter/people.js";
import { MADE_AT } from "../../Database/counter/tillPeriod.js";
import { bodyOf } from "../../Database/rows.js";
import { ONE, scale } from "../../Rules/arithmetic.js";
import { addDays, DAY_MS, endOfDay } from "../../Rules/dates.js";
import { FREE_LIMITS, isPro } from "../../Rules/business/plans.js";
import { DOCUMENTS } from "../../Rules/records/registry.js";
import { need } from "../act.js";
import { pagedSql } from "../paging.js";

const kindsIn = group => Object.keys(DOCUMENTS).filter(kind => DOCUMENTS[kind].group === group);

export const ACTIVITY_GROUPS = Object.fromEntries(
    ["selling", "money", "stock", "changes"].map(group => [group, kindsIn(group)]),
);

const PRICE_BEFORE =
    "SELECT body FROM costPrices WHERE productId = ? AND at < ? ORDER BY at DESC LIMIT 1";

/** A cost price's document has only the new figure. One that was typed gets the `costBefore` it too. */
const withCostBefore = async (db, doc) => {
    const [line, another] = doc.kind === "costPrice" ? doc.lines : [];
    if (!line || another || line.first || line.cost === undefined) return doc;
    const stored = await db.get(PRICE_BEFORE, [line.productId, doc.at]);
    if (!stored) return doc;
    const { value, per } = bodyOf(stored);
    return { ...doc, costBefore: scale(value, ONE, per) };
};

/**
 * A page of what was done between `from` and `to`, latest first, whatever date it was given. `group`
 * is a key of ACTIVITY_GROUPS, and `personId` one of the shop's people. The free plan goes back 30 days.
 */
export const listActivity = async (shop, options = {}) => {
    need(shop, "seeActivity");
    const { from, to, group, personId } = options;
    const { timeZone } = shop.business;
    const oldest = isPro(shop.business) ? 0 : shop.now() - FREE_LIMITS.activityDays * DAY_MS;
    const since = Math.max(oldest, from ? endOfDay(addDays(from, -1), timeZone) + 1 : 0);
    const until = to ? endOfDay(to, timeZone) : Number.MAX_SAFE_INTEGER;
    const kinds = ACTIVITY_GROUPS[group] ?? [];
    const person = byPerson(personId);
    const page = await pagedSql(
        shop.db,
        options,
        // Left out are what an upgrade wrote, and the payment that books a close's difference.
        `SELECT body, outboxSeq FROM documents INDEXED BY documentsByTime
        WHERE kind <> 'partial' AND ${MADE_AT} BETWEEN ? AND ?
            ${kinds.length ? `AND kind IN (${kinds.map(() => "?")})` : ""}
            AND ${person.sql} AND userId IS NOT NULL AND NOT instr(id, '.difference')
        ORDER BY ${MADE_AT} DESC, kind DESC`,
        [since, until, ...kinds, ...person.params],
        stored => ({ ...bodyOf(stored), unsynced: stored.outboxSeq !== null }),
    );
    return {
        ...page,
        items: await Promise.all(page.items.map(doc => withCostBefore(shop.db, doc))),
    };
};
