import { nextBatch, recordFailure, recordVerdicts } from "../Database/outbox.js";
import { LIMITS } from "../Rules/limits.js";
import { insist } from "../Rules/Refusal.js";

const FEWEST_CHARACTERS = 16_000;

// Payloads are stored as JSON, and go out without being parsed.
const bodyOf = items =>
    `{"items":[${items.map(({ id, op, revision, payload }) => {
        return `${JSON.stringify({ id, op, revision }).slice(0, -1)},"payload":${payload}}`;
    })}]}`;

/** A failure shrinks the next request, in case a slow link or a proxy cannot carry so much. */
const send = async (link, items) => {
    const { store, request } = link;
    try {
        const reply = await request({
            method: "post",
            url: "/sync/push",
            data: bodyOf(items),
            headers: { "Content-Type": "application/json" },
            transformRequest: text => text,
        });
        insist(reply.results?.length === items.length, "serverFault");
        link.characters = Math.min(LIMITS.pushCharacters, link.characters * 2);
        return reply;
    } catch (error) {
        link.characters = Math.max(FEWEST_CHARACTERS, link.characters / 4);
        await recordFailure(store.db, items, error);
        throw error;
    }
};

/** Sends every unsent item once, oldest first. Returns how many had each verdict. */
export const push = async link => {
    const tally = { accepted: 0, waiting: 0, refused: 0 };
    link.characters ??= LIMITS.pushCharacters;
    let items = await nextBatch(link.store.db, 0, link.characters);
    while (items.length > 0) {
        const reply = await send(link, items);
        await link.store.change(change => {
            change.quiet = reply.results.every(result => result.status !== "refused");
            return recordVerdicts(change, items, reply);
        });
        for (const { status } of reply.results) tally[status] += 1;
        link.report();
        items = await nextBatch(link.store.db, items.at(-1).seq, link.characters);
    }
    return tally;
};
