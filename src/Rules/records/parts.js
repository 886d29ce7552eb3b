import * as v from "valibot";
import { sum } from "../arithmetic.js";
import { DAY_MS } from "../dates.js";
import { reversalId } from "../ids.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { isPro, isWritable } from "../business/plans.js";
import { insist } from "../Refusal.js";
import { can, reaches } from "../business/roles.js";
import { stamp, stampFrom } from "./stamp.js";

// Pieces that operations share. See operations.js for what an operation and its `world` are.

export { stamp, stampFrom };

export const number = f.requiredText(40);

export const note = v.optional(f.optionalText(LIMITS.text), null);

/** Stock moves when it is recorded. Counts rely on that to find later movements by date. */
export const datedPayload = entries =>
    v.pipe(
        v.strictObject({ ...stamp, ...entries }),
        v.check(({ at, date }) => Math.abs(Date.parse(date) - at) < 2 * DAY_MS, "badDate"),
    );

export const stockPayload = entries => datedPayload({ locationId: f.id, ...entries });

/** For a sale or delivery with an earlier date, whose device knew of no count on that day. */
export const slipFields = { beforeCount: f.flag };

export const checkBatches = (batches, qty) =>
    insist(!batches || sum(batches, batch => batch.qty) <= Math.abs(qty), "amountsDisagree");

export const permit = (world, permission) =>
    insist(can(world.member, permission, world.business), "forbidden");

export const permitReach = (world, locationId) =>
    insist(reaches(world.member, locationId), "otherLocation");

export const checkWritable = async (world, locationId) => {
    if (isPro(world.business)) return;
    const locations = await world.rows("location");
    const name = locations.find(location => location.id === locationId)?.name;
    insist(isWritable(world.business, locations, locationId), "locationReadOnly", { name });
};

/** For money that has changed hands, the plan is checked only before it does: on the device. */
export const permitAt = async (world, locationId, { money = false } = {}) => {
    permitReach(world, locationId);
    if (!(money && world.isServer)) await checkWritable(world, locationId);
};

/** On the server, what is missing may yet arrive from this or another device. */
export const present = (world, record) => {
    insist(record && !record.partial, world.isServer ? "waiting" : "notFound");
    return record;
};

/** A contact that has not arrived yet passes: money reaches the books regardless. */
export const checkParty = async (world, contactId, party) => {
    const found = contactId && (await world.partyOf(contactId));
    insist(!found || found === party, "wrongParty");
};

export const isReversed = async (world, id) => Boolean(await world.document(reversalId(id)));

/** The records of one kind that are linked to `id` and have not been reversed. */
const unreversed = async (world, id, kind) => {
    const found = [];
    for (const doc of await world.linked(id)) {
        if (doc.kind === kind && !(await isReversed(world, doc.id))) found.push(doc);
    }
    return found;
};

/** Those that this member may read. */
export const inForce = async (world, id, kind) =>
    (await unreversed(world, id, kind)).filter(doc => !doc.partial);

/** Counts those too of which this member gets only the effects. */
export const noneInForce = async (world, id, kind) =>
    (await unreversed(world, id, kind)).length === 0;

export const checkNotWrittenOff = async (world, billId, field) =>
    insist(await noneInForce(world, billId, "writeOff"), "billWrittenOff", {}, field);

export const newDocument = (world, id, kind, fields) => ({
    id,
    kind,
    userId: world.member.userId,
    ...fields,
});

/** A reversal holds a copy of its target, so that its effects follow from it alone. */
export const reversalOf = (world, target, payload, reason) =>
    newDocument(world, reversalId(target.id), target.kind === "sale" ? "void" : "reversal", {
        ...stampFrom(payload),
        number: target.number,
        locationId: target.locationId,
        contactId: target.contactId,
        party: target.party,
        reverses: target.id,
        reason,
        mistake: payload.mistake,
        target,
    });

export const becomesActive = (next, current) => !next.archived && (!current || current.archived);

export const checkRoom = async (world, kind, limit, code) => {
    if (!isPro(world.business)) insist((await world.activeCount(kind)) < limit, code, { limit });
};

/** A row that belongs to a location needs both the one it leaves and the one it goes to. */
export const checkLocations = async (world, next, current, options) => {
    if (current) permitReach(world, current.locationId);
    await permitAt(world, next.locationId, options);
};
