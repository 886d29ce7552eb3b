import { reverse } from "../../src/Api/contacts/payments.js";
import { saveContact } from "../../src/Api/contacts/contacts.js";
import { saveProduct } from "../../src/Api/products/products.js";
import { receiveGoods, returnToSupplier } from "../../src/Api/purchasing/deliveries.js";
import { returnGoods, sell } from "../../src/Api/selling/selling.js";
import {
    adjustStock,
    convertStock,
    submitCount,
    transferStock,
} from "../../src/Api/stock/stock.js";
import { NOT_REVERSED } from "../../src/Database/documents.js";
import { dropItem } from "../../src/Database/outbox.js";
import { bodyOf } from "../../src/Database/rows.js";
import { addDays, DAY_MS } from "../../src/Rules/dates.js";
import { Refusal } from "../../src/Rules/Refusal.js";
import { seededChance } from "../../tools/chance.js";
import { syncOrThrow } from "../../tools/nodeDevice.js";
import { checkCaches, checkNoCosts } from "../../tools/simulation/checks.js";
import { check } from "../../tools/simulation/trade/stockCheck.js";
import { expectReportsToAgree, readBooks } from "../support/recompute.js";
import { addProduct, withServer } from "../support/shop.js";

const context = withServer();

const SEEDS = Array.from({ length: Number(process.env.STOCK_SEEDS ?? 2) }, (_, n) => n + 1);
const ACTIONS = 220;

/** Every way in which stock or its cost can change, as things for `shop` to try. */
const actionsOf = (shop, { between, oneIn, pick }, { products, supplierId }) => {
    const locationId = pick(shop.locations).id;
    const qty = () => (oneIn(4) ? between(1, 9000) : between(1, 9) * 1000);
    const goods = () => ({ productId: pick(products).id, qty: qty() });
    const several = make => Array.from({ length: between(1, 3) }, make);
    const expiry = () => addDays(shop.today(), pick([5, 40, 400]));
    const date = oneIn(3) ? addDays(shop.today(), -between(1, pick([2, 45]))) : undefined;
    const some = async kind => {
        const sql = `SELECT body FROM documents WHERE kind = ? AND ${NOT_REVERSED} ORDER BY at DESC LIMIT 8`;
        const found = await shop.db.all(sql, [kind]);
        if (found.length === 0) throw new Refusal("notFound");
        return bodyOf(pick(found));
    };
    const undo = kind => async () =>
        reverse(shop, { targetId: (await some(kind)).id, reason: "Typo" });
    const sale = more =>
        sell(shop, { locationId, lines: several(goods), tenders: { cash: 10 ** 7 }, ...more });
    const receive = () =>
        receiveGoods(shop, {
            ...{ locationId, supplierId, date, charges: between(0, 50) },
            lines: several(() => ({ ...goods(), unitCost: between(1, 90), expiry: expiry() })),
        });
    const takeBack = async () => {
        const { id: saleId, lines } = await some("sale");
        const line = between(0, lines.length - 1);
        const back = [{ line, qty: Math.ceil(lines[line].qty / 3) }];
        return returnGoods(shop, { saleId, locationId, lines: back, restock: !oneIn(4) });
    };
    return [
        ...Array(5).fill(() => sale({ date })),
        ...Array(4).fill(receive),
        ...Array(3).fill(takeBack),
        ...["sale", "delivery", "supplierReturn"].map(undo),
        async () => {
            const first = await some("sale");
            return sale({ corrects: first.id, locationId: first.locationId });
        },
        () =>
            returnToSupplier(shop, {
                locationId,
                supplierId,
                lines: [{ ...goods(), unitCost: between(1, 200) }],
            }),
        () => adjustStock(shop, { ...goods(), locationId, reason: "other", expiry: expiry() }),
        () => adjustStock(shop, { ...goods(), locationId, reason: "loss", qty: -qty() }),
        ...Array(3).fill(() =>
            transferStock(shop, {
                ...goods(),
                locationId,
                toLocationId: pick(shop.allLocations).id,
            }),
        ),
        ...Array(2).fill(() =>
            convertStock(shop, {
                ...goods(),
                locationId,
                targetId: pick(products).id,
                targetQty: qty(),
            }),
        ),
        ...Array(2).fill(() =>
            submitCount(shop, {
                locationId,
                lines: products
                    .slice(between(0, 2), 3)
                    .map(({ id }) => ({ productId: id, counted: qty() })),
            }),
        ),
        () => saveProduct(shop, { id: pick(products).id, cost: between(1, 90) }),
    ];
};

test.each(SEEDS)(
    "random trade %i, synced in any order, loses no value and shows every device the same profit",
    async seed => {
        const chance = seededChance(`stock ${seed}`);
        const { between, oneIn, pick } = chance;
        let now = Date.now() - 200 * DAY_MS;
        const team = await context.open({
            business: { locations: ["Main", "Quay"] },
            clock: () => now,
        });
        const { owner } = team;
        const kinds = [
            { cost: 0 },
            { cost: 35 },
            { cost: 0, tracksExpiry: true },
            { tracksStock: false },
        ];
        const products = [];
        for (const fields of kinds) products.push(await addProduct(owner, fields));
        const { id: supplierId } = await saveContact(owner, { kind: "supplier", name: "Mill" });
        await syncOrThrow(owner);
        for (const name of ["Main", "Quay"]) await team.addMember("manager", [name]);
        const cashier = await team.addMember("cashier", ["Quay"]);
        const from = addDays(owner.today(), -45);

        for (let n = 0; n < ACTIONS; n++) {
            now += oneIn(3) ? between(1, 2 * DAY_MS) : between(1000, 60_000);
            const shop = pick([owner, ...team.devices]);
            if (oneIn(5)) await syncOrThrow(shop);
            await pick(actionsOf(shop, chance, { products, supplierId }))().catch(error => {
                if (!(error instanceof Refusal)) throw error;
            });
        }
        await team.syncAll();
        // Clashing voids and returns are refused, and what refers to them waits. All keep their effects until discarded.
        for (const shop of team.devices) {
            for (const { seq } of await shop.db.all(
                "SELECT seq FROM outbox WHERE state IN ('refused', 'waiting') ORDER BY seq DESC",
            )) {
                await shop.books.change(change => dropItem(change, seq));
            }
        }
        await team.syncAll();

        const books = await readBooks(owner);
        expect(books.docs.filter(doc => doc.kind === "restatement")).not.toEqual([]);
        const start = addDays(from, between(30, 70));
        const periods = [
            [from, owner.today()],
            ...[9, 26, 50].map(days => [start, addDays(start, days)]),
        ];
        for (const shop of team.devices) {
            await check(shop, { documents: books.docs });
            for (const [first, to] of shop === cashier ? [] : periods) {
                const locationId = shop === owner ? undefined : shop.locations[0].id;
                await expectReportsToAgree(shop, books, { from: first, to, locationId });
            }
            await checkCaches(shop);
        }
        await checkNoCosts(cashier);
    },
);
