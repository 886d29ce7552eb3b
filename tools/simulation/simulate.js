import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { saveBusiness } from "../../src/Api/business/business.js";
import { saveContact } from "../../src/Api/contacts/contacts.js";
import { bookAsPayment, discardItem, listOutbox, retryItem } from "../../src/Api/sync/outbox.js";
import { saveProduct } from "../../src/Api/products/products.js";
import { dropItem } from "../../src/Database/outbox.js";
import { allRows } from "../../src/Database/rows.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { seededChance } from "../chance.js";
import { openNodeDevice, syncOrThrow } from "../nodeDevice.js";
import { openBusiness } from "../team.js";
import * as checks from "./checks.js";
import { startHost } from "./host.js";
import { Killed, startPhone } from "./phone.js";
import { tradeOn } from "./trade.js";
import AREAS from "./trade/index.js";

const STEPS = 220;

/** Faults to plant in the devices' SQL, each of which the checks must catch. */
export const PLANTED = {
    lostSale: sql => sql.replace("VALUES (?, ?, 'pending'", "VALUES (?, ?, 'settled'"),
    staleBalance: sql =>
        sql.replace("balance = new.column2", "balance = max(balance, new.column2)"),
    noRollback: sql => (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql) ? "SELECT 1" : sql),
};

const weighted = (chance, choices) =>
    chance.pick(choices.flatMap(([weight, one]) => Array(weight).fill(one)));

const isExpected = error =>
    error instanceof Refusal || error instanceof Killed || error.code === "SQLITE_FULL";

const setUp = async host => {
    const team = await openBusiness(host.server.url, {
        business: { taxRate: 7250, locations: ["Main", "Branch"] },
    });
    await team.addMember("manager");
    await team.addMember("manager", ["Branch"]);
    await team.addMember("cashier", ["Main"]);
    await team.addMember("accountant");
    await saveBusiness(team.owner, { cashiersKeepBook: true });
    for (const n of [1, 2, 3]) {
        await saveProduct(team.owner, {
            name: `Goods ${n}`,
            cost: 50,
            price: 100 * n,
            tracksExpiry: n === 1,
        });
        await saveContact(team.owner, { kind: "customer", name: `Shop ${n}` });
    }
    await saveContact(team.owner, { kind: "supplier", name: "Mill" });
    for (const area of AREAS) await area.setUp?.(team.owner);
    await syncOrThrow(team.owner);
    await team.close();
    return team;
};

/** What a person does with a flagged item: fix it if it can be fixed, and otherwise give it up. */
const resolve = async (shop, item) => {
    if (item.payOut > 0) {
        return bookAsPayment(shop, item.seq).catch(() => discardItem(shop, item.seq));
    }
    if (item.error.code === "skuTaken" && shop.can("manageProducts")) {
        return saveProduct(shop, {
            id: item.payload.rowId,
            sku: `${shop.books.meta.prefix}-${item.seq}-${shop.now()}`,
        });
    }
    return discardItem(shop, item.seq);
};

const flaggedOn = async shop =>
    (await listOutbox(shop, { limit: STEPS })).items.filter(item => item.state !== "pending");

/** Plays one seed and throws if a check fails. Returns how often each thing happened. */
export const simulate = async (seed, { plant } = {}) => {
    const chance = seededChance(seed);
    const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-simulation-"));
    const host = await startHost(folder, seededChance(`network ${seed}`));
    const phones = [];
    const confirmed = [];
    const tally = {};
    const note = name => (tally[name] = (tally[name] ?? 0) + 1);
    let now = Date.now();

    try {
        const team = await setUp(host);
        const { businessId } = team;
        for (const account of team.accounts) {
            const file = path.join(folder, `${phones.length}.db`);
            const parts = { businessId, serverUrl: host.server.url, path: file, clock: () => now };
            const own = {
                account,
                chance: seededChance(`${seed} ${phones.length}`),
                tamper: PLANTED[plant],
            };
            phones.push(await startPhone({ ...parts, ...own }));
            await phones.at(-1).sync();
        }
        await host.backUp();
        const [owner] = phones;
        const asOwner = (method, url, data) => owner.shop.request({ method, url, data });

        const trade = async phone => {
            if (!phone.shop.ready) return;
            const doc = await weighted(chance, tradeOn(phone.shop, chance))();
            if (["sale", "payment"].includes(doc?.kind)) confirmed.push({ phone, doc });
        };
        const sync = async (phone, step) => {
            if (step < phone.offlineUntil) return;
            await phone.sync();
            const { lastError } = phone.shop.sync.status;
            if (lastError) throw lastError;
        };
        const killed = work => async (phone, step) => {
            phone.stepsLeft = chance.between(0, 30);
            await work(phone, step).finally(
                () => phone.stepsLeft >= 0 && (phone.stepsLeft = Infinity),
            );
        };
        const onFullDisk = (diskOf, work) => async (phone, step) => {
            await diskOf(phone).fillDisk();
            await work(phone, step).finally(diskOf(phone).freeDisk);
        };
        const changeRole = async () => {
            const member = chance.pick(
                (await allRows(owner.shop.db, "member")).filter(m => m.role !== "owner"),
            );
            const locationIds = owner.shop.allLocations
                .slice(...chance.pick([[0], [1], [0, 1]]))
                .map(l => l.id);
            const role = chance.pick(["manager", "manager", "cashier", "accountant"]);
            if (member) await asOwner("patch", `/members/${member.id}`, { role, locationIds });
        };
        const tidy = async ({ shop }) => {
            const item = chance.pick(await flaggedOn(shop));
            if (!item) return;
            await (["sale", "payment"].includes(item.op)
                ? retryItem(shop, item.seq)
                : resolve(shop, item));
        };

        const events = Object.entries({
            trade: [110, trade],
            sync: [40, sync],
            killMidWrite: [8, killed(trade)],
            killMidSync: [8, killed(sync)],
            fullPhone: [4, onFullDisk(phone => phone, chance.oneIn(2) ? trade : sync)],
            fullServer: [3, onFullDisk(() => host, sync)],
            longOffline: [
                2,
                (phone, step) => (phone.offlineUntil = step + chance.between(20, 100)),
            ],
            wrongClock: [
                2,
                phone => (phone.clockError = chance.pick([0, -400, -1, 0.01, 3, 900]) * DAY_MS),
            ],
            roleChange: [2, changeRole],
            planChange: [1, () => asOwner("post", "/plan", { plan: chance.pick(["free", "pro"]) })],
            expiredTokens: [2, host.expireTokens],
            restart: [1, host.restart],
            backup: [1, host.backUp],
            restore: [1, host.restore],
            tidy: [6, tidy],
        }).map(([name, [weight, happen]]) => [weight, { name, happen }]);

        host.flaky = true;
        for (const phone of phones) phone.repeats = true;
        for (let step = 0; step < STEPS; step++) {
            now += chance.pick([1, 1000, 60_000, 3_600_000]);
            const phone = chance.pick(phones);
            const { name, happen } = weighted(chance, events);
            note(name);
            try {
                await happen(phone, step);
            } catch (error) {
                if (!isExpected(error)) throw error;
            }
            await phone.reviveIfKilled();
        }

        host.flaky = false;
        // The first round may still meet a connection that a restart has closed.
        for (const phone of phones) await phone.sync();
        for (let round = 0; round < 3; round++)
            for (const phone of phones) await sync(phone, Infinity);
        assert.deepEqual(host.serverErrors, [], "the server answered 500");
        const books = await checks.readBooks(host.server.vault, businessId);
        await checks.checkNothingLost(books, confirmed);
        for (const { shop } of phones) await checks.checkCaches(shop);

        // Flagged items keep their local effects, so devices can be compared only once those are gone.
        for (const { shop } of phones) {
            for (const item of (await flaggedOn(shop)).reverse()) {
                note("flagged");
                await shop.books.change(change => dropItem(change, item.seq));
            }
        }
        for (const { shop } of phones) {
            const fresh = await openNodeDevice({
                client: shop.client,
                userId: shop.userId,
                businessId,
            });
            await syncOrThrow(fresh);
            await checks.checkAgreement(shop, fresh, books).finally(fresh.close);
            if (shop.member.role === "cashier") await checks.checkNoCosts(shop);
        }
        return { ...tally, confirmed: confirmed.length };
    } finally {
        for (const { shop } of phones) await shop.close();
        await host.close();
        rmSync(folder, { recursive: true });
    }
};
