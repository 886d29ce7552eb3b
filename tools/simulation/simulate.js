import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { saveBusiness } from "../../src/Api/business/business.js";
import { saveContact } from "../../src/Api/contacts/contacts.js";
import { saveProduct } from "../../src/Api/products/products.js";
import { dropItem } from "../../src/Database/outbox.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { seededChance } from "../chance.js";
import { openNodeDevice, syncOrThrow } from "../nodeDevice.js";
import { openBusiness } from "../team.js";
import * as checks from "./checks.js";
import { eventsOf, flaggedOn, syncUnlessOffline, weighted } from "./events.js";
import { startHost } from "./host.js";
import { Killed, startPhone } from "./phone.js";
import AREAS from "./trade/index.js";

const STEPS = 220;
const START = Date.parse("2026-03-02T09:00:00Z");

/** Faults to plant in the devices' SQL, each of which the checks must catch. */
export const PLANTED = {
    lostSale: sql => sql.replace("VALUES (?, ?, 'pending'", "VALUES (?, ?, 'settled'"),
    staleBalance: sql =>
        sql.replace("balance = new.column2", "balance = max(balance, new.column2)"),
    noRollback: sql => (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql) ? "SELECT 1" : sql),
};

const isExpected = error =>
    error instanceof Refusal || error instanceof Killed || error.code === "SQLITE_FULL";

const setUp = async (host, clock, hasTwoOwnerPhones) => {
    const team = await openBusiness(host.server.url, {
        business: { taxRate: 7250, locations: ["Main", "Branch"] },
        ...{ clock, trustsClock: false },
    });
    if (hasTwoOwnerPhones) team.accounts.push(team.owner.account);
    else await team.addMember("manager");
    await team.addMember("manager", ["Branch"]);
    await team.addMember("cashier", ["Main"]);
    await team.addMember("accountant");
    await saveBusiness(team.owner, { cashiersKeepBook: true });
    let product;
    for (const n of [1, 2, 3]) {
        product = await saveProduct(team.owner, {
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
    return { ...team, productId: product.id };
};

/** Syncs the phones in turn, on a sound network, until the server hears nothing new. */
const syncToRest = async phones => {
    let newest;
    for (let [turn, quiet] = [0, 0]; quiet < phones.length; turn++) {
        assert.ok(turn < 20 * phones.length, "syncing never comes to rest");
        const phone = phones[turn % phones.length];
        // The first round may still meet a connection that the flaky network has cut.
        await (turn < phones.length ? phone.sync() : syncUnlessOffline(phone, Infinity));
        const [mark] = phone.shop.books.meta.marks ?? [];
        quiet = mark === newest && !phone.shop.sync.status.lastError ? quiet + 1 : 0;
        newest = mark;
    }
};

const checkEnd = async ({ host, phones, businessId, confirmed, hasGoneBack, clock }, note) => {
    host.flaky = false;
    await syncToRest(phones);
    assert.deepEqual(host.serverErrors, [], "the server failed");
    const readBooks = () => checks.readBooks(host.server.vault, businessId);
    const atRest = await readBooks();
    await checks.checkNothingLost(atRest, confirmed);
    for (const { shop } of phones) {
        await checks.checkOwnWorkIsIn(atRest, shop);
        await checks.checkCaches(shop);
    }

    // Flagged items keep their local effects, so devices can be compared only once those are gone.
    for (const { shop } of phones) {
        for (const item of (await flaggedOn(shop)).reverse()) {
            note("flagged");
            await shop.books.change(change => dropItem(change, item.seq));
        }
        if (!hasGoneBack || shop.member.role === "owner") continue;
        note("orphans", await checks.dropOrphans(shop, atRest));
    }
    await syncToRest(phones);
    const books = await readBooks();
    for (const { shop } of phones) {
        const { client, userId } = shop;
        const fresh = await openNodeDevice({ client, userId, businessId, clock });
        await syncOrThrow(fresh);
        await checks.checkAgreement(shop, fresh).finally(fresh.close);
        // A member with no location is sent none of the figures of the one where they go on selling.
        if (!shop.member.isUnplaced) await checks.checkFigures(shop, books);
        if (shop.member.role === "cashier") await checks.checkNoCosts(shop);
    }
};

/** Plays one seed and throws if a check fails. Returns how often each thing happened. */
export const simulate = async (seed, { plant } = {}) => {
    const chance = seededChance(seed);
    const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-simulation-"));
    let now = START;
    const clock = () => now;
    const host = await startHost({ folder, clock, chance: seededChance(`network ${seed}`) });
    const phones = [];
    const tally = {};
    const note = (name, times = 1) => (tally[name] = (tally[name] ?? 0) + times);

    try {
        const { businessId, accounts, productId } = await setUp(host, clock, seed % 2 === 0);
        for (const account of accounts) {
            const phone = await startPhone({
                ...{
                    account,
                    businessId,
                    clock,
                    serverUrl: host.server.url,
                    tamper: PLANTED[plant],
                },
                path: path.join(folder, `${phones.length}.db`),
                chance: seededChance(`${seed} ${phones.length}`),
            });
            phones.push(phone);
            await phone.sync();
            await phone.copyFile();
            phone.repeats = true;
        }
        await host.backUp();
        const story = { host, phones, owner: phones[0], businessId, chance, clock, confirmed: [] };
        const events = eventsOf(story);

        host.flaky = true;
        for (let step = 0; step < STEPS; step++) {
            // An hour outlasts every access token.
            now += chance.pick([1, 1000, 60_000, 3_600_000]);
            const phone = chance.pick(phones);
            const { name, happen } = weighted(chance, events);
            note(name);
            try {
                await happen(phone, step, chance);
            } catch (error) {
                assert.ok(isExpected(error), `event ${step}, ${name}, threw ${error.stack}`);
            }
            await phone.reviveIfKilled();
            for (const till of phones) await checks.checkCanSell(till, productId);
        }

        await checkEnd(story, note);
        return { ...tally, confirmed: story.confirmed.length };
    } finally {
        for (const { shop } of phones) await shop.close();
        await host.close();
        rmSync(folder, { recursive: true });
    }
};
