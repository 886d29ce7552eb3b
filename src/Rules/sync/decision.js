import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { ownersOnly, withFormerRights } from "./held.js";

/** A held item has one decision, so of two owner's devices the first to reach the server stands. */
export const DECIDED = ":decided";

const NOTHING = { documents: [], edits: [] };

/** The server judges the item afresh. Until then a device shows what it would have written when held. */
const admit = async (world, held) => {
    const { item, userId } = held;
    const stored = await world.document(item.id);
    insist(!stored?.reverses, "alreadyReversed");
    if (stored) return NOTHING;
    for (const id of held.after)
        insist(world.isServer || (await world.document(id)), "acceptEarlier");
    if (world.isServer) return world.runOperation(await withFormerRights(world, userId), item);
    // A device may write nothing into closed books, so there it waits for the server's copy.
    return world.business.closedThrough ? NOTHING : held;
};

const decide = {
    schema: v.strictObject({
        ...p.stamp,
        heldId: f.recordId,
        accepted: v.boolean(),
        reason: p.note,
        /** The item clashes with a void or return, so its money is booked as payments in its place. */
        asPayments: f.flag,
    }),
    idOf: ({ heldId }) => heldId + DECIDED,
    needs: "manageBusiness",
    async run(world, id, payload) {
        const held = p.present(world, await world.document(payload.heldId));
        insist(held.kind === "held", "invalid", { path: "heldId" });
        insist(payload.accepted || payload.reason, "required", {}, "reason");
        const entersBooks = payload.accepted && !payload.asPayments;
        const { documents, edits } = entersBooks ? await admit(world, held) : NOTHING;
        const fields = { ...payload, makerId: held.userId, summary: held.summary };
        return { documents: [p.newDocument(world, id, "decision", fields), ...documents], edits };
    },
};

export default {
    kind: "decision",
    group: "money",
    sheet: "review",
    operations: { decide },
    locations: ownersOnly,
    // The maker's device learns that the item no longer waits, and never sends a rejected one again.
    concerns: (member, doc) => doc.makerId === member.userId,
    tells: ({ accepted }) => ({ accepted }),
};
