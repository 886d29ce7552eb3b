import { crc32 } from "node:zlib";
import * as v from "valibot";
import * as f from "../../src/Rules/fields.js";
import { documentFor } from "../../src/Rules/records/visibility.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { openHandIn } from "../team/handIn.js";
import { heldIdOf, judge, operationOf } from "./judge.js";
import { checkCursor, markAt } from "./marks.js";
import { changeBooks } from "./openBooks.js";
import { openRefusals } from "./refusals.js";
import { MOST_BYTES_HELD } from "./sealedRecords.js";

const envelope = v.object({ id: f.recordId, revision: v.optional(f.counter) });

const verdict = (status, ...refusal) => ({ status, error: new Refusal(...refusal).toJSON() });

const ACCEPTED = { status: "accepted" };
const MALFORMED = verdict("refused", "invalid", { path: "id" });
const TOO_LATE = verdict("refused", "handedIn");
const FAULTY = verdict("waiting", "serverFault");
const NO_ROOM = verdict("waiting", "waiting");

/** More faults than this in one batch are the server's own, not its items'. */
const MOST_FAULTS = 20;

class ItemFault extends Error {
    constructor(item, cause) {
        super("An outbox item could not be judged", { cause });
        this.item = item;
    }
}

/** Reads in bulk what a backlog of sales would otherwise look up one by one. Returns the repeats. */
const preload = async (records, items, mayBeHeld) => {
    const contactIds = items.map(item => item.payload?.contactId).filter(id => v.is(f.id, id));
    await records.readParties(contactIds);
    const heldIds = items.filter(mayBeHeld).map(heldIdOf);
    return records.storedAmong([...items.map(item => item.id), ...heldIds]);
};

/** A stored item's verdict is its own document. A reversal may turn out to be another device's. */
const verdictOnRepeat = async (books, item) => {
    const first = operationOf(item)?.idOf && (await books.document(item.id));
    const isAnothers = first?.reverses && first.deviceId !== item.payload?.deviceId;
    return isAnothers ? { status: "doubled" } : ACCEPTED;
};

/** A device knows of changes to its member's access that a restored server has forgotten. */
const senderOf = async (books, member, batch) => {
    if (member.role === "owner") return {};
    const { stamps } = await books.row("member", member.id);
    const hasChanged = member.isRemoved || stamps?.role || stamps?.locationIds;
    return { hasChangedAccess: Boolean(hasChanged || batch.hasChangedAccess) };
};

const takeItems = async (books, storage, member, batch, faulty) => {
    const { records } = books;
    const sound = new Set(batch.items.filter(item => v.is(envelope, item)));
    const sender = await senderOf(books, member, batch);
    const readBusiness = () => books.row("business", member.businessId);
    const { stamps, currency } = await readBusiness();
    const mayBeHeld = ({ payload }) =>
        sender.hasChangedAccess ||
        stamps?.cashiersKeepBook ||
        stamps?.currency ||
        (payload?.currency ?? currency) !== currency;
    const stored = await preload(records, [...sound], mayBeHeld);
    const refusals = await openRefusals(
        storage,
        [...sound].map(item => item.id),
    );
    const handIn = member.isRemoved && (await openHandIn(storage.trx, member, batch));
    let world = { ...books, member, business: await readBusiness() };

    const verdictOn = async item => {
        if (!sound.has(item)) return MALFORMED;
        if (faulty.has(item)) return FAULTY;
        if (mayBeHeld(item) && stored.has(heldIdOf(item))) return { status: "held" };
        // The device sends the rest again at once, and each item has half the room to itself.
        if (records.bytesHeld > MOST_BYTES_HELD / 2) return NO_ROOM;
        const repeat = stored.has(item.id) && (await verdictOnRepeat(books, item));
        // Nobody is left to ask on a removed member's device, so the owner hears of a second void.
        if (repeat === ACCEPTED || (repeat && !handIn)) return repeat;
        if (handIn && !handIn.take()) return TOO_LATE;
        const earlier = refusals.find(item);
        if (earlier) return earlier;
        const judged = await judge(world, item, sender);
        if (judged.verdict.status === "refused") refusals.keep(item, judged.verdict);
        if (judged.outcome) {
            await books.write(judged.outcome);
            for (const { id } of judged.outcome.documents) stored.add(id);
            if (judged.outcome.edits.length > 0)
                world = { ...world, business: await readBusiness() };
        }
        return judged.verdict;
    };

    const results = [];
    for (const item of batch.items) {
        const given = await verdictOn(item).catch(error =>
            Promise.reject(new ItemFault(item, error)),
        );
        results.push({ id: sound.has(item) ? item.id : null, ...given });
    }
    await refusals.save();
    if (handIn) await handIn.save();
    return results;
};

/** The `digest` (see Protocol/digest.js) tells a device whether it holds what a pull would send it of this push. */
const watchAppended = (records, member) => {
    const appended = { count: 0, digest: 0 };
    records.onAppend = (doc, text) => {
        const view = documentFor(member, doc);
        appended.count += 1;
        if (view)
            appended.digest = crc32(view === doc ? text : JSON.stringify(view), appended.digest);
    };
    return appended;
};

const pushExcept = (vault, member, batch, faulty) =>
    vault.busyTransaction(async trx => {
        const { businessId } = member;
        const keys = await vault.keysFor(businessId);
        const taken = await changeBooks(vault, trx, businessId, async books => {
            const { records } = books;
            const after = records.version;
            await checkCursor({ db: trx, keys, member, version: after }, batch.cursor);
            const appended = watchAppended(records, member);
            const results = await takeItems(
                books,
                { trx, keys, businessId },
                member,
                batch,
                faulty,
            );
            return { results, after, version: records.version, appended };
        });
        const { results, after, version, appended } = taken;
        return {
            results,
            after,
            mark: await markAt(trx, businessId, version),
            digest: appended.digest,
            hasRows: version - after > appended.count,
            now: vault.timeOf(businessId).now(),
        };
    });

/**
 * Takes outbox items in order, and answers each with a verdict: see docs/sync.md. An item that the
 * server fails on is rolled back and waits, so that it holds up no other.
 */
export const push = async (vault, member, batch, log) => {
    const faulty = new Set();
    for (;;) {
        try {
            return await pushExcept(vault, member, batch, faulty);
        } catch (error) {
            if (!(error instanceof ItemFault)) throw error;
            if (faulty.size === MOST_FAULTS) throw error.cause;
            log.error({ err: error.cause }, error.message);
            faulty.add(error.item);
        }
    }
};
