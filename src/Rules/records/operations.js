import * as f from "../fields.js";
import { insist } from "../Refusal.js";
import * as effects from "./effects.js";
import { permit } from "./parts.js";
import { OPERATIONS } from "./registry.js";
import { heardAt } from "./time.js";

/**
 * Judges one action, on the device that makes it and again on the server. It writes nothing: it
 * throws a Refusal, or returns the documents to append (the first has the action's id) and the
 * edits to lay over rows.
 *
 * `world` is either side's view of the books: `isServer`, `now`, `member`, `business`, and the
 * async look-ups of Database/world.js and server/books/openBooks.js.
 */
export const runOperation = async (world, { id, op, payload }) => {
    insist(typeof op === "string" && Object.hasOwn(OPERATIONS, op), "unknownOperation");
    const { schema, idOf, needs, run } = OPERATIONS[op];
    const checked = f.parse(schema, payload);
    // Only the action that a derived id belongs to may take it.
    insist(id === (idOf?.(checked) ?? f.parse(f.id, id)), "invalid", { path: "id" });
    permit(world, typeof needs === "function" ? needs(checked) : needs);
    const { documents, edits = [] } = await run(world, id, checked, effects);
    const timed = world.isServer ? documents.map(doc => heardAt(doc, world.now)) : documents;
    return { payload: checked, documents: timed, edits };
};
