import { KINDS } from "../Database/areas.js";
import { IN_LIST, LIMIT, list } from "../Database/connection.js";
import { requeue } from "../Database/outbox.js";
import { DECISIONS } from "../Database/sync/verdicts.js";
import { versionOf } from "../Protocol/cursor.js";
import { LIMITS } from "../Rules/limits.js";
import { asHeard } from "../Rules/records/operations.js";
import { noteMark } from "./channel.js";
import { push } from "./push.js";

// A server that has gone back in time, by a restore, a copied folder or being new, gets back what it
// lacks. How far this has come is kept in the file, so it carries on after any interruption.

/** Small enough for a poor link. */
const CHARACTERS = 250_000;

const compare = async (channel, records, options) => {
    const ids = records.map(({ id }) => id);
    return channel.post("/sync/compare", await channel.pack(JSON.stringify({ ids, ...options })));
};

/** The first records of a page that fit one request. */
const fitting = records => {
    let room = CHARACTERS;
    return records.filter(({ size }, n) => (room -= size) >= 0 || n === 0);
};

// Rows go first, since tills need them. The server merges each with its own copy, field by field.
const SOURCES = [
    ...Object.entries(KINDS).map(([kind, { table }]) => ({
        kind,
        field: "rows",
        from: `${table} WHERE base IS NOT 'null'`,
        text: `'{"kind":"${kind}","row":' || coalesce(base, body) || '}'`,
    })),
    { field: "documents", from: "documents WHERE outboxSeq IS NULL", text: "body" },
];

/** An owner's device holds every record whole, so it gives back other people's too. */
const giveSomeBack = async channel => {
    const { books } = channel;
    const { step, after } = books.meta.givingBack;
    const { kind, field, from, text } = SOURCES[step];
    const page = await books.db.all(
        `SELECT key, id, length(body) AS size FROM ${from} AND key > ? ORDER BY key ${LIMIT}`,
        [after, LIMITS.pushItems],
    );
    let reply = field === "documents" && (await compare(channel, page));
    const lacking = reply && new Set(reply.lacking);
    const wanted = lacking ? page.filter(({ id }) => lacking.has(id)) : page;
    const given = fitting(wanted);
    const isCut = given.length < wanted.length;
    const isLast = !isCut && page.length < LIMITS.pushItems;
    // With the last product, the server sees to any code that two products have come to share.
    const endsProducts = isLast && kind === "product";
    if (given.length > 0 || endsProducts) {
        const sql = `SELECT ${text} AS text FROM ${from} AND key ${IN_LIST} ORDER BY key`;
        const texts = await books.db.all(sql, [list(given.map(({ key }) => key))]);
        const ending = endsProducts ? ',"endsProducts":true' : "";
        const parcel = await channel.pack(`{"${field}":[${texts.map(one => one.text)}]${ending}}`);
        reply = await channel.post("/sync/give-back", parcel, reply.mark);
    }
    const next = isLast
        ? { step: step + 1, after: 0 }
        : { step, after: (isCut ? given : page).at(-1).key };
    await books.change(change => {
        change.quiet = true;
        if (reply) noteMark(change.meta, reply.mark);
        change.meta.givingBack = next.step < SOURCES.length ? next : null;
    });
};

const IN_DOUBT = `SELECT seq, id FROM outbox
    WHERE +state IN ('accepted', 'settled') AND version IS NULL AND seq > ? ORDER BY seq ${LIMIT}`;

const REJECTED = `EXISTS (${DECISIONS} AND body ->> 'accepted' = 0)`;

/** The server may since have taken another device's reversal, which has the same id. Its verdict tells. */
const OWN_REVERSAL = `op = 'reverse' AND payload ->> 'deviceId' =
    (SELECT body ->> 'deviceId' FROM documents WHERE documents.id = outbox.id)`;

/** What came from a fast clock keeps the moment at which a server first heard of it. */
const keepHeardMoments = async (tx, seqs, business) => {
    const moved = await tx.all(
        `SELECT seq, op, payload, coalesce(enteredAt, at) AS heard FROM outbox JOIN documents USING (id)
        WHERE seq ${IN_LIST} AND (at < payload ->> 'at' OR enteredAt < payload ->> 'enteredAt')`,
        [seqs],
    );
    for (const { seq, op, payload, heard } of moved) {
        const timed = JSON.stringify(asHeard(op, JSON.parse(payload), heard, business.timeZone));
        await tx.run("UPDATE outbox SET payload = ? WHERE seq = ?", [timed, seq]);
    }
};

/** This device's own items that the server lacks go again, to be judged as usual. */
const requeueLacking = async channel => {
    const { books } = channel;
    const itemsAfter = seq => books.db.all(IN_DOUBT, [seq, LIMITS.pushItems]);
    for (
        let items = await itemsAfter(0);
        items.length > 0;
        items = await itemsAfter(items.at(-1).seq)
    ) {
        const { lacking, mark } = await compare(channel, items);
        const seqs = list(items.map(item => item.seq));
        await books.change(async change => {
            noteMark(change.meta, mark);
            await change.tx.run(`UPDATE outbox SET version = ? WHERE seq ${IN_LIST}`, [
                versionOf(mark),
                seqs,
            ]);
            await keepHeardMoments(change.tx, seqs, books.business);
            const isDue = `(id ${IN_LIST} AND NOT ${REJECTED}) OR (${OWN_REVERSAL})`;
            await requeue(change, `seq ${IN_LIST} AND (${isDue})`, [seqs, list(lacking)]);
        });
    }
};

const UNSENT_PHOTOS = `SELECT id FROM photos WHERE unsent = 1 AND id > ? ORDER BY id ${LIMIT}`;

/** A photo that the server still has is not worth its mobile data a second time. */
const passStoredPhotos = async (channel, after = "") => {
    const { books } = channel;
    const photos = await books.db.all(UNSENT_PHOTOS, [after, LIMITS.pushItems]);
    if (photos.length === 0) return;
    const { lacking, mark } = await compare(channel, photos, { arePhotos: true });
    await books.change(change => {
        change.quiet = true;
        noteMark(change.meta, mark);
        return change.tx.run(
            `UPDATE photos SET unsent = 0, version = ? WHERE id ${IN_LIST} AND id NOT ${IN_LIST}`,
            [versionOf(mark), list(photos.map(({ id }) => id)), list(lacking)],
        );
    });
    await passStoredPhotos(channel, photos.at(-1).id);
};

export const reconcile = async channel => {
    const { books } = channel;
    if (!books.meta.hasDoubts) return;
    while (books.meta.givingBack) {
        // Once the rows are back, a new sale does not wait for the history.
        const isHistory = books.meta.givingBack.step === SOURCES.length - 1;
        if (isHistory && channel.hasWrite) await push(channel);
        await giveSomeBack(channel);
    }
    await requeueLacking(channel);
    await passStoredPhotos(channel);
    await books.change(({ meta }) => (meta.hasDoubts = false));
};
