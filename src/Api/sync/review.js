import { bodyOf } from "../../Database/rows.js";
import { DECIDED } from "../../Rules/sync/decision.js";
import { HELD } from "../../Rules/sync/held.js";
import { act, need } from "../act.js";
import { pagedSql } from "../paging.js";

// After a restore an item can be judged afresh and get in without a decision.
const UNDECIDED = `FROM documents AS held WHERE kind = 'held'
    AND NOT EXISTS (SELECT 1 FROM documents WHERE id = held.id || '${DECIDED}')
    AND NOT EXISTS (SELECT 1 FROM documents WHERE id = replace(held.id, '${HELD}', ''))`;

/** How many items wait for the owner. Nobody else is told. */
export const countForReview = async shop =>
    shop.can("manageBusiness") ? (await shop.db.get(`SELECT count(*) AS n ${UNDECIDED}`)).n : 0;

/** Those items, oldest first: see Rules/sync/held.js. */
export const listForReview = async (shop, options = {}) => {
    need(shop, "manageBusiness");
    return pagedSql(shop.db, options, `SELECT body ${UNDECIDED} ORDER BY date, at`, [], bodyOf);
};

const decide = (shop, heldId, decision) =>
    act(shop, "decide", ({ stamp }) => ({ ...stamp(), heldId, ...decision }), heldId + DECIDED);

export const acceptHeld = (shop, id) => decide(shop, id, { accepted: true });

export const rejectHeld = (shop, id, reason) => decide(shop, id, { accepted: false, reason });

/** Accepts all that can be accepted, in the order in which it arrived. It then throws the first refusal. */
export const acceptAllHeld = async shop => {
    need(shop, "manageBusiness");
    const failures = [];
    for (const { id } of await shop.db.all(`SELECT id ${UNDECIDED} ORDER BY date, at`)) {
        await acceptHeld(shop, id).catch(error => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
};

/** How many of this device's own items wait for the owner. */
export const countWithOwner = async shop => {
    const { n } = await shop.db.get(
        `SELECT count(*) AS n FROM outbox WHERE remark = 'held' AND NOT EXISTS (SELECT 1 FROM documents
            WHERE documents.id > outbox.id AND documents.id < outbox.id || ';' AND documents.id LIKE ?)
            AND NOT EXISTS (SELECT 1 FROM documents WHERE documents.id = outbox.id AND outboxSeq IS NULL)`,
        [`%${DECIDED}`],
    );
    return n;
};
