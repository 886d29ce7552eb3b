import { momentOf } from "../stock/movements.js";
import { DOCUMENTS } from "./registry.js";

/** How far a clock that is set by the network may run ahead of the server's. */
const CLOCK_SLACK_MS = 5000;

const movesStock = doc => Boolean(DOCUMENTS[doc.kind].movements);

/**
 * Goods moved no later than the server heard of it. A count from a clock that runs ahead would
 * otherwise swallow the sales that follow it, and a sale would come off again after a count.
 */
export const heardAt = (doc, now) => {
    const latestAt = now + CLOCK_SLACK_MS;
    return doc.at > latestAt && movesStock(doc) ? { ...doc, latestAt } : doc;
};

/** The latest moment at which any of the server's documents moved stock, or else `since`. */
export const lastMoved = (docs, since = 0) =>
    docs.reduce((last, doc) => (movesStock(doc) ? Math.max(last, momentOf(doc)) : last), since);
