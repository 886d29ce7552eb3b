import { LIMITS } from "../../src/Rules/limits.js";
import { seededChance } from "../../tools/chance.js";
import { checkCaches } from "../../tools/simulation/checks.js";
import { itemsAt, pushItems, saleItem } from "../support/payloads.js";
import { addProduct, here, withServer } from "../support/shop.js";

const context = withServer();
const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 40);

const ODD_VALUES = [
    ...[undefined, null, true, 0, -1, 0.5, 2 ** 53, 1e308, LIMITS.amount, LIMITS.qty],
    ...["", " ", "\0", "\ud800", "__proto__", "constructor", "x".repeat(3000), "' OR 1 --"],
    ...["2026-02-30", "1000-01-01", "2999-12-31", "customer", "supplier"],
    ...[[], [[]], [null], {}, { length: 1 }],
];

const leavesOf = value =>
    value && typeof value === "object"
        ? Object.keys(value).flatMap(key => [[value, key], ...leavesOf(value[key])])
        : [];

/** Changes one or two values, to something odd or to a value from another item. */
const damage = (item, others, { pick, between, oneIn }) => {
    const copy = structuredClone(item);
    for (let n = between(1, 2); n > 0; n--) {
        const [holder, key] = pick(leavesOf(copy));
        const [lender, borrowed] = pick(leavesOf(pick(others)));
        holder[key] = structuredClone(oneIn(3) ? lender[borrowed] : pick(ODD_VALUES));
    }
    return copy;
};

test("damaged items get a verdict each, write all or nothing, and never spoil their batch", async () => {
    const team = await context.open({ business: { locations: ["Main", "Branch"] } });
    const others = [
        await team.addMember("cashier", ["Main"]),
        await team.addMember("manager", ["Branch"]),
    ];
    const shop = team.owner;
    const product = await addProduct(shop);
    const chance = seededChance("push");
    const tally = { accepted: 0, refused: 0, waiting: 0 };

    for (let round = 0; round < ROUNDS; round++) {
        const valid = Object.values(await itemsAt(team, "Main"));
        const sound = saleItem(product.id, { locationId: here(shop) });
        const items = [
            ...valid.map(item => damage(item, valid, chance)),
            chance.pick(ODD_VALUES),
            sound,
        ];
        const results = await pushItems(shop, items);
        expect(results).toHaveLength(items.length);
        expect(results.at(-1).status).toBe("accepted");

        await team.syncAll([shop]);
        const accepted = new Set(
            results.filter(one => one.status === "accepted").map(one => one.id),
        );
        for (const { id, status, error } of results) {
            tally[status] += 1;
            const written = await shop.db.get("SELECT 1 FROM documents WHERE id = ?", [id]);
            expect(Boolean(written)).toBe(accepted.has(id));
            if (status !== "accepted") expect(error.message).toMatch(/\w+ \w+/);
        }
    }
    expect(Math.min(...Object.values(tally))).toBeGreaterThan(0);

    // Whatever was accepted must be something that every device can take in.
    await team.syncAll();
    for (const device of [shop, ...others]) await checkCaches(device);
    await shop.request({ method: "post", url: "/export", data: {}, responseType: "arraybuffer" });
});

test("the largest sale is taken, and one more line or item is refused", async () => {
    const { owner: shop } = await context.open();
    const saleOf = count => {
        const item = saleItem("p", {
            locationId: here(shop),
            total: count * 100,
            tenders: { cash: count * 100 },
        });
        item.payload.lines = Array(count).fill(item.payload.lines[0]);
        return item;
    };
    const results = await pushItems(shop, [saleOf(LIMITS.lines), saleOf(LIMITS.lines + 1)]);
    expect(results).toMatchObject([{ status: "accepted" }, { error: { code: "tooMany" } }]);
    await expect(pushItems(shop, Array(LIMITS.pushItems + 1).fill({}))).rejects.toMatchObject({
        status: 422,
        code: "tooMany",
    });
});
