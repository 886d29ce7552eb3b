import * as v from "valibot";
import { entriesOf } from "../../src/Rules/records/effects.js";
import { runOperation } from "../../src/Rules/records/operations.js";
import { OPERATIONS } from "../../src/Rules/records/registry.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { holdsAmounts } from "../../src/Rules/sync/currency.js";
import { HELD, heldDocument, withFormerRights } from "../../src/Rules/sync/held.js";

const FORBIDDEN = 403;

export const operationOf = ({ op }) =>
    typeof op === "string" && Object.hasOwn(OPERATIONS, op) ? OPERATIONS[op] : null;

/** Two devices' voids of one sale share an id, so each is held under its own moment. */
export const heldIdOf = item =>
    (operationOf(item)?.idOf ? `${item.id}.${Number(item.payload?.at)}` : item.id) + HELD;

const isUnknownField = issue => issue.type === "strict_object" && issue.expected === "never";

/** An action or a field that this server does not know comes from a newer app, and waits for an update. */
const verdictOf = (item, error) => {
    const operation = operationOf(item);
    const isNewer =
        !operation || v.safeParse(operation.schema, item.payload).issues?.every(isUnknownField);
    if (isNewer) return { status: "waiting", error: new Refusal("serverOutdated").toJSON() };
    return { status: error.code === "waiting" ? "waiting" : "refused", error: error.toJSON() };
};

/** An owner's device can give a row back before the item that created it is sent again. */
const runOnce = async (world, item) => {
    const { kind } = operationOf(item) ?? {};
    const { isNew, rowId, at } = item.payload ?? {};
    const stored = kind && isNew && typeof rowId === "string" && (await world.row(kind, rowId));
    if (!stored || stored.standIn || stored.createdAt !== at) return runOperation(world, item);
    const row = (of, id) => (id === rowId ? null : world.row(of, id));
    const outcome = await runOperation({ ...world, row }, item);
    return { ...outcome, edits: outcome.edits.filter(edit => edit.id !== rowId) };
};

const attempt = (world, item) =>
    runOnce(world, item).then(
        outcome => ({ outcome }),
        error => (error instanceof Refusal ? { error } : Promise.reject(error)),
    );

const isForbidden = error => error?.status === FORBIDDEN;

/** Whether the member may once have had the right that they lack now. */
const mayHaveHadRight = async (world, item, sender) => {
    const { business } = world;
    if (sender.hasChangedAccess) return true;
    if (!business.stamps?.cashiersKeepBook) return false;
    const keepingBook = { ...world, business: { ...business, cashiersKeepBook: true } };
    return !isForbidden((await attempt(keepingBook, item)).error);
};

/** Judges an item as if the owner had accepted the held ones that it refers to, and lists those as `after`. */
const foresee = async (world, item) => {
    const after = new Set();
    const document = async id => {
        const stored = await world.document(id);
        const [held] = (!stored && (await world.document(id + HELD))?.documents) || [];
        if (held) after.add(id);
        return stored ?? held ?? null;
    };
    const former = await withFormerRights(world, world.member.userId);
    return { ...(await attempt({ ...former, document }, item)), after: [...after] };
};

const hold = async (world, item, why) => {
    const { outcome, error, after } = await foresee(world, item);
    const isSound = outcome || v.is(operationOf(item)?.schema ?? v.never(), item.payload);
    if (!isSound || isForbidden(error)) return { verdict: verdictOf(item, error) };
    const held = heldDocument(world, heldIdOf(item), { item, why, outcome, after });
    return { verdict: { status: "held" }, outcome: { documents: [held], edits: [] } };
};

/** Money or a debt whose maker has lost the right to record it, or that refers to such a record. */
const isLostMoney = async (world, item, error, sender) => {
    const isWaiting = error.code === "waiting";
    if (!isWaiting && !isForbidden(error)) return false;
    if (!isWaiting && !(await mayHaveHadRight(world, item, sender))) return false;
    const { outcome, after } = await foresee(world, item);
    if (isWaiting && after.length === 0) return false;
    const movesBalance = outcome && entriesOf(outcome.documents[0]).length > 0;
    return movesBalance || operationOf(item).movesMoney?.(item.payload);
};

/** Gives a new item's `verdict`, and the `outcome` to write if there is one. */
export const judge = async (world, item, sender) => {
    if (world.member.isRemoved) return hold(world, item, "removed");
    const { outcome, error } = await attempt(world, item);
    if (outcome) {
        const { currency = world.business.currency } = outcome.payload;
        const isForeign = currency !== world.business.currency;
        if (isForeign && outcome.documents.some(holdsAmounts) && item.op !== "decide") {
            return hold(world, item, "currency");
        }
        return { verdict: { status: "accepted" }, outcome };
    }
    if (await isLostMoney(world, item, error, sender)) return hold(world, item, "access");
    return { verdict: verdictOf(item, error) };
};
