import assert from "node:assert/strict";
import { saveProduct } from "../../src/Api/products/products.js";
import { bookAsPayment, discardItem, listOutbox, retryItem } from "../../src/Api/sync/outbox.js";
import { acceptHeld, listForReview, rejectHeld } from "../../src/Api/sync/review.js";
import { allRows } from "../../src/Database/rows.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { syncUntilSignalDrops } from "../nodeDevice.js";
import { survivors } from "./checks.js";
import { tradeOn } from "./trade.js";

const MINUTE_MS = 60_000;
const CLOCK_ERRORS = [
    ...[0, -7, -3, 2, 4].map(minutes => minutes * MINUTE_MS),
    ...[-400, -1, 3, 900].map(days => days * DAY_MS),
];

export const weighted = (chance, choices) =>
    chance.pick(choices.flatMap(([weight, one]) => Array(weight).fill(one)));

export const flaggedOn = async shop =>
    (await listOutbox(shop, { limit: 1000 })).items.filter(item => item.state !== "pending");

/** What a person does with a flagged item: fix it if it can be fixed, and otherwise give it up. */
const resolve = async (shop, item) => {
    if (["sale", "payment"].includes(item.op)) return retryItem(shop, item.seq);
    if (item.remedies.payOut > 0) {
        return bookAsPayment(shop, item.seq).catch(() => discardItem(shop, item.seq));
    }
    if (item.error?.code === "skuTaken" && item.remedies.edit && shop.can("manageProducts")) {
        return saveProduct(shop, {
            id: item.payload.rowId,
            sku: `${shop.books.meta.prefix}-${item.seq}-${shop.now()}`,
        });
    }
    return discardItem(shop, item.seq);
};

export const syncUnlessOffline = async (phone, step) => {
    if (step < phone.offlineUntil) return;
    await phone.sync();
    const { lastError } = phone.shop.sync.status;
    if (lastError) throw lastError;
};

const killed = work => async (phone, step, chance) => {
    phone.stepsLeft = chance.between(0, 30);
    await work(phone, step).finally(() => phone.stepsLeft >= 0 && (phone.stepsLeft = Infinity));
};

const onFullDisk = (diskOf, work) => async (phone, step) => {
    await diskOf(phone).fillDisk();
    await work(phone, step).finally(diskOf(phone).freeDisk);
};

/** All that can happen to a shop, as `[weight, { name, happen(phone, step, chance) }]`. */
export const eventsOf = story => {
    const { host, owner, chance } = story;
    const sync = syncUnlessOffline;
    const asOwner = (method, url, data) => owner.shop.request({ method, url, data });

    const trade = async phone => {
        if (!phone.shop.ready) return;
        const doc = await weighted(chance, tradeOn(phone.shop, chance))();
        if (["sale", "payment"].includes(doc?.kind)) story.confirmed.push({ phone, doc });
    };

    /** A record whose last copy this destroys is beyond any design. */
    const destroying = work => async phone => {
        const left = () => survivors(story.confirmed, host.server.vault, owner);
        assert.equal((await left()).length, story.confirmed.length, "a record has no copy left");
        await work(phone);
        story.confirmed = await left();
    };

    const goingBack = work => destroying(() => work().then(() => (story.hasGoneBack = true)));

    const changeRole = async () => {
        const members = await allRows(owner.shop.db, "member");
        const member = chance.pick(members.filter(({ role }) => role !== "owner"));
        const locations = owner.shop.allLocations.slice(...chance.pick([[0], [1], [0, 1]]));
        const role = chance.pick(["manager", "manager", "cashier", "accountant"]);
        const locationIds = locations.map(({ id }) => id);
        if (member) await asOwner("patch", `/members/${member.id}`, { role, locationIds });
    };

    const tidy = async ({ shop }) => {
        const item = chance.pick(await flaggedOn(shop));
        if (item) await resolve(shop, item);
    };

    const review = async phone => {
        const { shop } = phone.account === owner.account ? phone : owner;
        for (const { id } of (await listForReview(shop)).items) {
            await (chance.oneIn(4) ? rejectHeld(shop, id, "No") : acceptHeld(shop, id));
        }
    };

    return Object.entries({
        trade: [110, trade],
        sync: [45, sync],
        killMidWrite: [8, killed(trade)],
        killMidSync: [8, killed(sync)],
        signalDrops: [
            6,
            ({ shop }) => {
                shop.sync.channel.pageRecords = chance.between(1, 8);
                return syncUntilSignalDrops(shop, chance.between(0, 3));
            },
        ],
        fullPhone: [4, onFullDisk(phone => phone, chance.oneIn(2) ? trade : sync)],
        fullServer: [3, onFullDisk(() => host, sync)],
        longOffline: [2, (phone, step) => (phone.offlineUntil = step + chance.between(20, 100))],
        wrongClock: [3, phone => (phone.clockError = chance.pick(CLOCK_ERRORS))],
        roleChange: [3, changeRole],
        planChange: [1, () => asOwner("post", "/plan", { plan: chance.pick(["free", "pro"]) })],
        restart: [1, host.restart],
        backup: [2, host.backUp],
        restore: [1, goingBack(host.restore)],
        copiedBack: [1, goingBack(host.copyBack)],
        lostPhone: [1, destroying(phone => phone.lose())],
        fileCopied: [3, phone => phone.copyFile()],
        fileRolledBack: [2, destroying(phone => phone.putCopyBack())],
        tidy: [6, tidy],
        review: [3, review],
    }).map(([name, [weight, happen]]) => [weight, { name, happen }]);
};
