import { documentTextsOf, nextBatch } from "../Database/outbox.js";
import { recordVerdicts } from "../Database/sync/verdicts.js";
import { MOST_RUNS, versionOf } from "../Protocol/cursor.js";
import { digestOf } from "../Protocol/digest.js";
import { LIMITS } from "../Rules/limits.js";
import { insist } from "../Rules/Refusal.js";
import { noteMark } from "./channel.js";

const FEWEST_CHARACTERS = 16_000;

const nextTurn = () => new Promise(resolve => (globalThis.setImmediate ?? queueMicrotask)(resolve));

/** Lets a request connect and leave before more work is done. It is no timer, which a locked phone would stop. */
const letLeave = () => nextTurn().then(nextTurn);

const routeOf = ({ isRemoved, prefix, hasChangedAccess }) =>
    isRemoved
        ? { url: "/sync/hand-in", fields: { deviceId: prefix ?? "none" } }
        : { url: "/sync/push", fields: { hasChangedAccess } };

// Payloads are stored as JSON, and go out without being parsed.
const bodyOf = (fields, items) =>
    `${JSON.stringify({ ...fields, items: [] }).slice(0, -2)}${items.map(
        ({ id, op, revision, payload }) =>
            `${JSON.stringify({ id, op, revision }).slice(0, -1)},"payload":${payload}}`,
    )}]}`;

/**
 * A failure shrinks the next request, in case a slow link or a proxy cannot carry so much. A large
 * item that has failed is `bulky`: it then goes after all else, so that it holds up no sale.
 */
const send = async (channel, { items, url, parcel }, mark) => {
    try {
        const reply = await channel.post(url, parcel, mark);
        insist(reply.results?.length === items.length, "serverFault");
        channel.characters = Math.min(LIMITS.pushCharacters, channel.characters * 2);
        return reply;
    } catch (error) {
        if (!["offline", "serverFault", "requestTooLarge"].includes(error.code)) throw error;
        channel.characters = Math.max(FEWEST_CHARACTERS, channel.characters / 4);
        for (const { seq, payload } of items) {
            if (payload.length > FEWEST_CHARACTERS) channel.bulky.add(seq);
        }
        throw error;
    }
};

/** The documents that this device has just pushed, and that the server left unchanged, are not pulled. */
const passOver = (channel, meta, { after, version, hasRows }) => {
    const { rows, documents } = meta.position;
    if (documents === after) {
        meta.position = { rows: rows === after && !hasRows ? version : rows, documents: version };
        return channel.skip;
    }
    const [from, upTo] = channel.skip.at(-1) ?? [];
    return upTo === after
        ? [...channel.skip.slice(0, -1), [from, version]]
        : [...channel.skip, [after, version]].slice(-MOST_RUNS);
};

const record = async (channel, items, reply) => {
    const { results, mark } = reply;
    const version = versionOf(mark);
    const accepted = items.filter((_, n) => results[n].status === "accepted");
    channel.skip = await channel.books.change(async change => {
        const isSame = digestOf(await documentTextsOf(change.tx, accepted)) === reply.digest;
        change.quiet = results.every(result => ["accepted", "waiting"].includes(result.status));
        await recordVerdicts(change, items, { ...reply, version, isSame });
        noteMark(change.meta, mark);
        return isSame ? passOver(channel, change.meta, { ...reply, version }) : channel.skip;
    });
    channel.report();
};

/** Each batch is packed, and the last one's verdicts are written, while another travels. */
const sendAll = async (channel, isWanted) => {
    const { books } = channel;
    const tally = { sent: 0, accepted: 0, waiting: 0 };
    const batchAfter = async (seq, characters = channel.characters) => {
        const items = await nextBatch(books.db, { seq, characters, isWanted });
        const { url, fields } = routeOf(books.meta);
        if (items.length === 0) return null;
        return { items, url, parcel: await channel.pack(bodyOf(fields, items)) };
    };
    // Nothing travels while the first batch is packed, so that one is small.
    let batch = books.counts.pending > 0 && (await batchAfter(0, channel.characters / 4));
    let last = null;
    while (batch) {
        const sending = send(channel, batch, last?.reply.mark);
        const left = letLeave();
        const packing = left.then(() => batchAfter(batch.items.at(-1).seq));
        const recording = left.then(() => last && record(channel, last.items, last.reply));
        await Promise.allSettled([sending, packing, recording]);
        last = { items: batch.items, reply: await sending };
        [batch] = await Promise.all([packing, recording]);
        tally.sent += last.items.length;
        for (const { status } of last.reply.results) if (status in tally) tally[status] += 1;
    }
    if (last) await record(channel, last.items, last.reply);
    return tally;
};

/** Sends every unsent item once, oldest first. Returns how many were `sent`, `accepted` and `waiting`. */
export const push = channel => {
    channel.takeWrites();
    return sendAll(channel, seq => !channel.bulky.has(seq));
};

/** Sends what `push` left out. Returns whether there was any. */
export const pushBulky = async channel => {
    if (channel.bulky.size === 0) return false;
    await sendAll(channel, seq => channel.bulky.has(seq));
    channel.bulky.clear();
    return true;
};

/** A removed member's device hands in its whole outbox for review, and then says that there is no more. */
export const handIn = async channel => {
    const { books } = channel;
    await sendAll(channel, () => true);
    const unanswered = "SELECT 1 FROM outbox WHERE state IN ('pending', 'waiting')";
    insist(!(await books.db.get(unanswered)), "waiting");
    const { url, fields } = routeOf(books.meta);
    await channel.post(url, await channel.pack(bodyOf({ ...fields, isLast: true }, [])));
    await books.change(({ meta }) => (meta.isHandedIn = true));
};
