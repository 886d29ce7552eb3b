import { receivedAfresh } from "../purchasing/order.js";
import { stampOf } from "../records/edits.js";
import * as p from "../records/parts.js";

// Records that an owner's device gives back meet those that the server has taken in the meantime.

/** What keeps the books true once `documents` and `orders` are back: one opening in force, and orders' counts. */
export const afterGivingBack = async (world, { documents, orderIds }) => {
    const reversals = [];
    for (const { contactId } of documents.filter(doc => doc.kind === "opening")) {
        const openings = await p.inForce(world, contactId, "opening");
        const [latest, ...outdated] = openings.sort((a, b) => b.at - a.at);
        reversals.push(...outdated.map(old => p.reversalOf(world, old, latest, null)));
    }
    const filled = documents.map(doc => (doc.target ?? doc).orderId).filter(Boolean);
    const edits = [];
    for (const order of await world.rowsById("order", [...new Set([...orderIds, ...filled])])) {
        edits.push(await receivedAfresh(world, order));
    }
    return { documents: reversals, edits };
};

const LEAST_FIRST = ["cashier", "accountant", "manager", "owner"];

/** What a later copy of a member takes away from the server's. What it would grant is left out. */
export const accessLost = (current, given) => {
    if (current.role === "owner" || current.status === "removed") return {};
    if (given.status === "removed") return { status: "removed" };
    const isLater = field => stampOf(given, field) > stampOf(current, field);
    const isLower = LEAST_FIRST.slice(0, LEAST_FIRST.indexOf(current.role)).includes(given.role);
    const locationIds = current.locationIds.filter(id => given.locationIds.includes(id));
    const isFewer = locationIds.length < current.locationIds.length;
    return {
        ...(isLower && isLater("role") && { role: given.role }),
        ...(isFewer && isLater("locationIds") && { locationIds }),
    };
};

/** Logs that the server has taken `count` records back. Only the server writes one. */
export default { kind: "givenBack", group: "changes", sheet: "activity" };
