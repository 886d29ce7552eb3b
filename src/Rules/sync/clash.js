import { runOperation } from "../records/operations.js";
import { Refusal } from "../Refusal.js";

const undoesSomething = ({ op, payload }) =>
    op === "reverse" || op === "saleReturn" || Boolean(payload.corrects);

const firstDocument = (world, item) =>
    runOperation(world, item).then(
        ({ documents }) => documents[0],
        error => (error instanceof Refusal ? null : Promise.reject(error)),
    );

/**
 * A held void, return or correction clashes if another has got into the books first. Gives the `doc`
 * that it would otherwise have been, and the sale that it `corrected`. Without a clash it gives null.
 */
export const clashOf = async (books, { item }) => {
    if (!undoesSomething(item)) return null;
    // As on the server, neither the plan nor closed books keep money out.
    const world = { ...books, isServer: true, now: Infinity };
    const isTaken = Boolean(await world.document(item.id));
    if (!isTaken && (await firstDocument(world, item))) return null;
    const document = async id => {
        const stored = await world.document(id);
        return stored?.reverses ? null : stored;
    };
    const doc = await firstDocument({ ...world, document, linked: async () => [] }, item);
    return doc && { doc, corrected: doc.corrects && (await world.document(doc.corrects)) };
};
