import { bodyOf } from "../../Database/rows.js";
import { DECISIONS } from "../../Database/sync/verdicts.js";
import { worldOf } from "../../Database/world.js";
import { sum } from "../../Rules/arithmetic.js";
import { clashOf } from "../../Rules/sync/clash.js";
import { DECIDED } from "../../Rules/sync/decision.js";
import { handedBack } from "../../Rules/sync/handedBack.js";
import { act, need } from "../act.js";
import { pagedSql } from "../paging.js";
import { together } from "../together.js";
import { bookHandedBack } from "./outbox.js";

// After a restore an item can be judged afresh and get in without a decision. Another device's
// reversal has the same id, and is not that item.
const UNDECIDED = `FROM documents AS held WHERE kind = 'held'
    AND NOT EXISTS (SELECT 1 FROM documents WHERE id = held.id || '${DECIDED}')
    AND NOT EXISTS (SELECT 1 FROM documents WHERE id = held.body ->> '$.item.id' AND
        (body ->> 'reverses' IS NULL OR body ->> 'deviceId' = held.body ->> '$.item.payload.deviceId'))`;

/** How many items wait for the owner. Nobody else is told. */
export const countForReview = async shop =>
    shop.can("manageBusiness") ? (await shop.db.get(`SELECT count(*) AS n ${UNDECIDED}`)).n : 0;

/** Those items, oldest first: see Rules/sync/held.js. One may have a `clash`: `{ doc, payOut }`. */
export const listForReview = async (shop, options = {}) => {
    need(shop, "manageBusiness");
    const sql = `SELECT body ${UNDECIDED} ORDER BY date, at`;
    const page = await pagedSql(shop.db, options, sql, [], bodyOf);
    for (const held of page.items) {
        const { doc, corrected } = (await clashOf(worldOf(shop.db, shop), held)) ?? {};
        const payOut = sum(handedBack(doc, corrected), ([, amount]) => amount);
        if (doc) held.clash = { doc, payOut };
    }
    return page;
};

const decide = (shop, heldId, decision) =>
    act(shop, "decide", ({ stamp }) => ({ ...stamp(), heldId, ...decision }), heldId + DECIDED);

/** Of an item that clashes with the books, only the money that changed hands is booked. */
export const acceptHeld = (shop, id) =>
    together(shop, async inOne => {
        const stored = await inOne.db.get(`SELECT body ${UNDECIDED} AND id = ?`, [id]);
        const clash = stored && (await clashOf(worldOf(inOne.db, shop), bodyOf(stored)));
        const decision = await decide(inOne, id, {
            accepted: true,
            ...(clash && { asPayments: true }),
        });
        const book = change => bookHandedBack(shop, change, clash, { outsideTill: true });
        if (clash) await inOne.books.change(book);
        return decision;
    });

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
        `SELECT count(*) AS n FROM outbox WHERE remark = 'held' AND NOT EXISTS (${DECISIONS})
            AND NOT EXISTS (SELECT 1 FROM documents WHERE documents.id = outbox.id AND outboxSeq IS NULL)`,
    );
    return n;
};
