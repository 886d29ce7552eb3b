import * as f from "../fields.js";
import { insist } from "../Refusal.js";
import * as effects from "./effects.js";
import { permit } from "./parts.js";
import { OPERATIONS } from "./registry.js";
import { checkOpen, heardAt } from "./time.js";

/** An action's payload as it counts once the server has heard of it at `at`. */
export const asHeard = (op, payload, at, timeZone) => {
    const timed = heardAt(payload, at, timeZone);
    return OPERATIONS[op].heard?.(timed) ?? timed;
};

const inTime = (world, op, payload) =>
    world.isServer && Math.max(payload.at, payload.enteredAt ?? 0) > world.now
        ? asHeard(op, payload, world.hear(), world.business.timeZone)
        : payload;

/** Every day whose figures a document changes. Goods that are reversed leave their own day. */
const datesOf = doc =>
    [
        ...[effects.totalsOf, effects.entriesOf, effects.movementsOf].flatMap(of => of(doc)),
        ...(doc.target ? effects.movementsOf(doc.target) : []),
    ].map(effect => effect.date ?? doc.date);

/**
 * Judges one action, on the device that makes it and again on the server. It writes nothing: it
 * throws a Refusal, or returns the documents to append (the first has the action's id) and the
 * edits to lay over rows.
 *
 * `world` is either side's view of the books: `isServer`, `member`, `business`, and the
 * async look-ups of Database/world.js and server/books/openBooks.js.
 */
export const runOperation = async (world, { id, op, payload }) => {
    insist(typeof op === "string" && Object.hasOwn(OPERATIONS, op), "unknownOperation");
    const { schema, idOf, needs, run } = OPERATIONS[op];
    const checked = inTime(world, op, f.parse(schema, payload));
    // Only the action that a derived id belongs to may take it.
    insist(id === (idOf?.(checked) ?? f.parse(f.id, id)), "invalid", { path: "id" });
    permit(world, typeof needs === "function" ? needs(checked) : needs);
    if (checked.enteredAt) permit(world, "giveDates");
    const { documents, edits = [] } = await run(world, id, checked, effects);
    if (world.business.closedThrough && !world.isServer) {
        for (const date of new Set(documents.flatMap(datesOf))) checkOpen(world, date);
    }
    return { payload: checked, documents, edits };
};
