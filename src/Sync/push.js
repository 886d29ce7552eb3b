import { nextBatch, recordFailure, recordVerdicts } from "../Database/outbox.js";
import { insist } from "../Rules/Refusal.js";

// Payloads are stored as JSON, and go out without being parsed.
const bodyOf = items =>
    `{"items":[${items.map(({ id, op, revision, payload }) => {
        return `${JSON.stringify({ id, op, revision }).slice(0, -1)},"payload":${payload}}`;
    })}]}`;

const send = async ({ store, request }, items) => {
    try {
        const reply = await request({
            method: "post",
            url: "/sync/push",
            data: bodyOf(items),
            headers: { "Content-Type": "application/json" },
            transformRequest: text => text,
        });
        insist(reply.results?.length === items.length, "serverFault");
        return reply;
    } catch (error) {
        await recordFailure(store.db, items, error);
        throw error;
    }
};

/** Sends every unsent item once, oldest first. Returns how many had each verdict. */
export const push = async link => {
    const tally = { accepted: 0, waiting: 0, refused: 0 };
    let items = await nextBatch(link.store.db, 0);
    while (items.length > 0) {
        const reply = await send(link, items);
        await link.store.change(change => {
            change.quiet = reply.results.every(result => result.status !== "refused");
            return recordVerdicts(change, items, reply);
        });
        for (const { status } of reply.results) tally[status] += 1;
        link.report();
        items = await nextBatch(link.store.db, items.at(-1).seq);
    }
    return tally;
};
