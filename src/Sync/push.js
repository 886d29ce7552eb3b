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
const send = async (channel, items) => {
    const { books, request } = channel;
    try {
        const reply = await request({
            method: "post",
            url: "/sync/push",
            data: bodyOf(items),
            headers: { "Content-Type": "application/json" },
            transformRequest: text => text,
        });
        insist(reply.results?.length === items.length, "serverFault");
        channel.characters = Math.min(LIMITS.pushCharacters, channel.characters * 2);
        return reply;
    } catch (error) {
        channel.characters = Math.max(FEWEST_CHARACTERS, channel.characters / 4);
        await recordFailure(books.db, items, error);
        throw error;
    }
};

/** Sends every unsent item once, oldest first. Returns how many had each verdict. */
export const push = async channel => {
    const tally = { accepted: 0, waiting: 0, refused: 0 };
    channel.characters ??= LIMITS.pushCharacters;
    let items = await nextBatch(channel.books.db, 0, channel.characters);
    while (items.length > 0) {
        const reply = await send(channel, items);
        await channel.books.change(change => {
            change.quiet = reply.results.every(result => result.status !== "refused");
            return recordVerdicts(change, items, reply);
        });
        for (const { status } of reply.results) tally[status] += 1;
        channel.report();
        items = await nextBatch(channel.books.db, items.at(-1).seq, channel.characters);
    }
    return tally;
};
