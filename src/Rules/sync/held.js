import { dayOf } from "../dates.js";
import * as p from "../records/parts.js";

/** What a held document adds to its item's id. */
export const HELD = ":held";

/** No member is assigned to this, and an owner reaches every location. */
export const ownersOnly = () => ["owner"];

/**
 * Whoever made an item, with the widest rights that they can once have had. An item is judged so when
 * it is held, and again when the owner accepts it.
 */
export const withFormerRights = async (world, userId) => ({
    ...world,
    member: {
        userId,
        role: userId === world.business.ownerId ? "owner" : "manager",
        locationIds: (await world.rows("location")).map(({ id }) => id),
    },
});

/**
 * An outbox item that the server keeps for the owner, `why` being "access", "removed" or "currency".
 * `outcome` is what it would write, if that can be known yet, once the items in `after` are accepted.
 */
export const heldDocument = (world, id, { item, why, outcome, after }) => {
    const { op, payload } = item;
    const [first = {}] = outcome?.documents ?? [];
    const { number, total, amount, patch } = { ...payload, ...first };
    return p.newDocument(world, id, "held", {
        at: world.hear(),
        date: dayOf(world.now, world.business.timeZone),
        staffId: payload.staffId,
        why,
        after,
        item: { id: item.id, op, payload: outcome?.payload ?? payload },
        summary: {
            name: number ?? first.name ?? patch?.name,
            amount: total ?? amount ?? patch?.amount,
            currency: payload.currency === world.business.currency ? undefined : payload.currency,
        },
        documents: outcome?.documents ?? [],
        edits: outcome?.edits ?? [],
    });
};

/** Nothing follows from a held item until the owner accepts it. Only the server writes one. */
export default { kind: "held", group: "money", sheet: "review", locations: ownersOnly };
