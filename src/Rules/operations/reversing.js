import * as f from "../fields.js";
import { reversalId } from "../ids.js";
import { LIMITS } from "../limits.js";
import { insist } from "../Refusal.js";
import * as p from "./parts.js";
import { undoDeliveryEdits } from "./purchasing.js";

/** The kinds of record that can be reversed, and the permission that it takes. */
export const REVERSIBLE = {
    sale: "refund",
    payment: "recordMoney",
    writeOff: "editContacts",
    delivery: "manageStock",
    supplierReturn: "manageStock",
};

export const reverse = {
    schema: p.datedPayload({ targetId: f.recordId, reason: f.requiredText(LIMITS.text) }),
    idOf: payload => reversalId(payload.targetId),
    async run(world, id, payload) {
        // Everyone who may reverse anything holds this, so others learn nothing of the target.
        p.permit(world, "recordMoney");
        const target = p.present(world, await world.document(payload.targetId));
        insist(REVERSIBLE[target.kind], "notReversible");
        p.permit(world, REVERSIBLE[target.kind]);
        await p.permitAt(world, target.locationId, { money: true });
        insist(await p.noneStanding(world, target.id, "return"), "saleHasReturn");
        insist(await p.noneStanding(world, target.id, "supplierReturn"), "deliveryHasReturn");
        await p.checkNotWrittenOff(world, target.id);
        return {
            documents: [p.reversalOf(world, target, payload, payload.reason)],
            edits:
                target.kind === "delivery"
                    ? await undoDeliveryEdits(world, target, payload.at)
                    : [],
        };
    },
};
