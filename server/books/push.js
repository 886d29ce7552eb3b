import * as v from "valibot";
import * as f from "../../src/Rules/fields.js";
import { runOperation } from "../../src/Rules/records/operations.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { prepared } from "../storage/prepared.js";
import { changeBooks } from "./openBooks.js";
import { inChunks, MOST_BYTES_HELD, replacing } from "./sealedRecords.js";

const envelope = v.object({ id: f.recordId, revision: v.optional(f.counter) });

const ACCEPTED = { status: "accepted" };

const refusalsAmong = prepared((trx, businessId, ids) =>
    trx
        .selectFrom("refusals")
        .selectAll()
        .where("businessId", "=", businessId)
        .where("id", "in", ids),
);

const storedRefusals = async (trx, businessId, ids) => {
    const found = new Map();
    await inChunks(ids, async chunk => {
        for (const row of await refusalsAmong(trx, businessId, chunk)) found.set(row.id, row);
    });
    return found;
};

/** Reads in bulk what a backlog of sales would otherwise look up one by one. Returns the repeats. */
const preload = async (records, items) => {
    const contactIds = items.map(item => item.payload?.contactId).filter(id => v.is(f.id, id));
    await records.findRows("contact", contactIds);
    return records.storedAmong(items.map(item => item.id));
};

const judge = async (books, member, item) => {
    try {
        const business = await books.row("business", member.businessId);
        const outcome = await runOperation({ ...books, member, business }, item);
        return { outcome, verdict: ACCEPTED };
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const status = error.code === "waiting" ? "waiting" : "refused";
        return { verdict: { status, error: error.toJSON() } };
    }
};

/** More faults than this in one batch are the server's own, not its items'. */
const MOST_FAULTS = 20;

const FAULTY = { status: "waiting", error: new Refusal("serverFault").toJSON() };

const NO_ROOM = { status: "waiting", error: new Refusal("waiting").toJSON() };

class ItemFault extends Error {
    constructor(item, cause) {
        super("An outbox item could not be judged", { cause });
        this.item = item;
    }
}

/**
 * Takes outbox items in order and answers each with "accepted", "waiting" or "refused". An accepted
 * item's verdict is its own document. A refusal is kept for its `revision`, so a repeat gets the same
 * answer while a retry, which has a new revision, is judged afresh.
 */
const pushExcept = (vault, member, items, faulty) =>
    vault.busyTransaction(async trx => {
        const { businessId } = member;
        const keys = await vault.keysFor(businessId);
        const wellFormed = new Set(items.filter(item => v.is(envelope, item)));
        return changeBooks(vault, trx, businessId, async books => {
            const repeats = await preload(books.records, [...wellFormed]);
            const earlier = await storedRefusals(
                trx,
                businessId,
                [...wellFormed].map(i => i.id),
            );
            const refused = new Map();

            const verdictOn = async item => {
                if (!wellFormed.has(item)) {
                    return {
                        status: "refused",
                        error: new Refusal("invalid", { path: "id" }).toJSON(),
                    };
                }
                if (faulty.has(item)) return FAULTY;
                const { id, revision } = item;
                if (repeats.has(id) || (await books.document(id))) return ACCEPTED;
                // The device sends the rest again at once, and each item has half the room to itself.
                if (books.records.bytesHeld > MOST_BYTES_HELD / 2) return NO_ROOM;
                const before = earlier.get(id);
                if (before && before.revision === revision)
                    return JSON.parse(keys.unseal(before.sealed));
                const { outcome, verdict } = await judge(books, member, item);
                if (outcome) await books.write(outcome);
                if (verdict.status === "refused" && revision !== undefined) {
                    refused.set(id, {
                        businessId,
                        id,
                        revision,
                        sealed: keys.seal(JSON.stringify(verdict)),
                    });
                }
                return verdict;
            };

            const results = [];
            for (const item of items) {
                results.push({
                    id: wellFormed.has(item) ? item.id : null,
                    ...(await verdictOn(item).catch(error =>
                        Promise.reject(new ItemFault(item, error)),
                    )),
                });
            }
            await inChunks([...refused.values()], chunk =>
                trx
                    .insertInto("refusals")
                    .values(chunk)
                    .onConflict(replacing(["businessId", "id"], ["revision", "sealed"]))
                    .execute(),
            );
            return { results, version: books.records.version, now: books.now };
        });
    });

/** An item that the server fails on is rolled back and waits, so that it holds up no other. */
export const push = async (vault, member, items, log) => {
    const faulty = new Set();
    for (;;) {
        try {
            return await pushExcept(vault, member, items, faulty);
        } catch (error) {
            if (!(error instanceof ItemFault)) throw error;
            if (faulty.size === MOST_FAULTS) throw error.cause;
            log.error({ err: error.cause }, error.message);
            faulty.add(error.item);
        }
    }
};
