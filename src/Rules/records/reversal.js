import { undoneEntries } from "../contacts/entries.js";
import * as f from "../fields.js";
import { reversalId } from "../ids.js";
import { LIMITS } from "../limits.js";
import { undoneTotals } from "../money/totals.js";
import { insist } from "../Refusal.js";
import { undoneMovements } from "../stock/movements.js";
import * as p from "./parts.js";

const reverse = kinds => ({
    schema: p.datedPayload({
        targetId: f.recordId,
        reason: f.requiredText(LIMITS.text),
        mistake: f.flag,
    }),
    idOf: payload => reversalId(payload.targetId),
    // Everyone who may reverse anything holds this, so others learn nothing of the target.
    needs: "recordMoney",
    movesMoney: () => true,
    async run(world, id, payload) {
        const target = p.present(world, await world.document(payload.targetId));
        const { needs, check, edits } = kinds[target.kind]?.reversal ?? {};
        insist(needs, "notReversible");
        p.permit(world, needs);
        await p.permitAt(world, target.locationId, { money: true });
        const further = (await check?.(world, target, payload)) ?? [];
        await p.checkNotWrittenOff(world, target.id);
        return {
            documents: [p.reversalOf(world, target, payload, payload.reason), ...further],
            edits: await edits?.(world, target, payload),
        };
    },
});

/**
 * A sale is undone by a "void", and any other of `kinds` by a "reversal". Their effects are the
 * opposite of their target's.
 */
export const reversalKinds = kinds => {
    const undoing = (effect, undo) => doc =>
        undo(doc, kinds[doc.target.kind][effect]?.(doc.target) ?? []);
    const effects = {
        movements: undoing("movements", undoneMovements),
        entries: undoing("entries", undoneEntries),
        totals: undoing("totals", undoneTotals),
    };
    return [
        { kind: "void", group: "selling", sheet: "activity", ...effects },
        {
            kind: "reversal",
            group: "money",
            sheet: "activity",
            ...effects,
            operations: { reverse: reverse(kinds) },
            concerns: (member, { target }) =>
                kinds[target.kind].reversal?.concerns?.(member, target),
        },
    ];
};
