import assert from "node:assert/strict";
import { closeTill, reverseClose } from "../../../src/Api/counter/closing.js";
import { nameMember, saveStaff } from "../../../src/Api/counter/staff.js";
import { sell } from "../../../src/Api/selling/selling.js";
import { readTillPeriod } from "../../../src/Database/counter/tillPeriod.js";
import { bodyOf } from "../../../src/Database/rows.js";
import { sum } from "../../../src/Rules/arithmetic.js";
import { cashIn } from "../../../src/Rules/counter/close.js";
import { madeAt } from "../../../src/Rules/records/stamp.js";

/** The cash that a document moved, read from its own fields and not from its day totals. */
const cashOf = doc => {
    const ifCash = ({ method, archived }, amount) => (method === "cash" && !archived ? amount : 0);
    if (doc.target) return -cashOf(doc.target);
    if (doc.kind === "sale") return (doc.tenders.cash ?? 0) - doc.change;
    if (doc.kind === "return") return -ifCash(doc, doc.refund);
    if (doc.kind === "payment" && !doc.closeId && !doc.outsideTill)
        return ifCash(doc, doc.direction === "in" ? doc.amount : -doc.amount);
    if (doc.entity !== "expense") return 0;
    const [was, is] = [doc.before, doc.patch].map(fields => ({ ...doc, ...fields }));
    return (doc.isNew ? 0 : ifCash(was, was.amount)) - ifCash(is, is.amount);
};

/** What its device held when each close was made, by the close's id. */
const scenes = new Map();

const close = async (shop, input) => {
    const { meta } = shop.books;
    const stored = await shop.db.all("SELECT body FROM documents WHERE kind <> 'partial'");
    const held = stored.map(bodyOf).filter(doc => doc.deviceId === meta.prefix && cashOf(doc));
    const now = { at: shop.now(), date: shop.today() };
    const { cashRecords: covered } = await readTillPeriod(shop.db, shop, now);
    const made = await closeTill(shop, input);
    const cashFor = ({ id, money }) => {
        const doc = held.find(one => one.id === id);
        return doc ? cashOf(doc) : money.cash;
    };
    assert.deepEqual(
        [made.cashRecords, cashIn(made.flows)],
        [covered.length, sum(covered, cashFor)],
        `${made.number} does not add up to its cash records`,
    );
    const mayLack = meta.wentBack || meta.isRefilling;
    scenes.set(made.id, { made, held, covered, scope: meta.scope, mayLack });
    return made;
};

export const setUp = owner => saveStaff(owner, { name: "Ada", pin: "1234" });

export const trade = (shop, { between, oneIn, any, recent, goods, locationId }) => [
    [
        4,
        async () =>
            close(shop, {
                ...{ locationId, counted: between(100, 2000), float: between(0, 100) },
                payOuts: oneIn(3) ? [{ name: "Tea", amount: between(1, 50) }] : [],
                elsewhere: oneIn(4) ? [{ name: "Refund", amount: -between(1, 50) }] : [],
                untickedIds: oneIn(4) ? [await recent("'sale', 'payment'")] : [],
            }),
    ],
    [1, async () => reverseClose(shop, { id: await recent("'close'"), reason: "Miscounted" })],
    [
        1,
        async () => nameMember(shop, { id: await any("members"), name: `Member ${between(1, 9)}` }),
    ],
    [
        1,
        async () => {
            // No PIN is typed, so that a kill cannot leave the phone without its member's rights.
            const member = { ...shop.member, handedOver: true, staffId: await any("staff") };
            const cart = { locationId, lines: [await goods()], tenders: { cash: 100_000 } };
            return sell(Object.create(shop, { member: { value: member } }), cart);
        },
    ],
];

/** A close's scene and those before it, oldest first. A kill can leave the earlier ones unknown. */
const chainTo = id => {
    const scene = scenes.get(id);
    return scene ? [...chainTo(scene.made.previousId), scene] : [];
};

/** Every cash record that a device held when it closed falls in exactly one of its closes. */
export const check = (_shop, { documents }) => {
    const inBooks = new Map(documents.map(doc => [doc.id, doc]));
    for (const { id } of documents.filter(doc => doc.kind === "close" && scenes.has(doc.id))) {
        const chain = chainTo(id);
        const [first, last] = [chain[0], chain.at(-1)];
        for (const doc of last.held) {
            const isSame = other => other.id === doc.id;
            const isBefore = first.held.some(old => isSame(old) && madeAt(old) <= first.made.since);
            if (isBefore || inBooks.get(doc.id)?.deviceId !== doc.deviceId) continue;
            // A close cannot cover what its file had lost, or what its member could not then see.
            const wasAway = ({ made, held, scope, mayLack }) =>
                (mayLack || scope !== last.scope) && made.at >= madeAt(doc) && !held.some(isSame);
            // What a fast clock made, and the server took only after the last close, is for the next.
            const isLater = [doc, inBooks.get(doc.id)].every(one => madeAt(one) > last.made.at);
            const fewest = isLater || chain.some(wasAway) ? 0 : 1;
            const count = chain.filter(scene => scene.covered.some(isSame)).length;
            assert.ok(
                count >= fewest && count <= 1,
                `${doc.kind} ${doc.number ?? doc.id} is in ${count} closes up to ${last.made.number}`,
            );
        }
    }
};
