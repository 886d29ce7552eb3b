import { saveBusiness } from "../../src/Api/business/business.js";
import { reversalId } from "../../src/Rules/ids.js";
import { OPERATIONS } from "../../src/Rules/records/registry.js";
import { ROLES } from "../../src/Rules/business/roles.js";
import { casesAt, itemsAt, itemsOf, pushItems } from "../support/payloads.js";
import { withServer } from "../support/shop.js";

// These go straight to the server, past the device's own checks.

const context = withServer();
const BOOK_KEEPING = ["payment fromCustomer", "saveContact newCustomer", "remindContact"];

let team;
const shops = {};

beforeAll(async () => {
    team = await context.open({ business: { locations: ["Main", "Branch"] } });
    shops.owner = team.owner;
    for (const role of ROLES.slice(1)) shops[role] = await team.addMember(role, ["Main"]);
});

const verdictsOf = async (role, items) => {
    const results = await pushItems(shops[role], Object.values(items));
    return Object.fromEntries(
        Object.keys(items).map((name, n) => [name, results[n].error?.code ?? results[n].status]),
    );
};

const expected = (cases, allowed) =>
    Object.fromEntries(
        Object.entries(cases).map(([name, { roles }]) => [
            name,
            allowed(roles, name) ? "accepted" : "forbidden",
        ]),
    );

test("the table has every operation", async () => {
    const covered = new Set(Object.values(await itemsAt(team, "Main")).map(item => item.op));
    expect([...covered].sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test.each(ROLES)("every operation as %s", async role => {
    const cases = await casesAt(team, "Main");
    expect(await verdictsOf(role, itemsOf(cases))).toEqual(
        expected(cases, roles => roles.includes(role)),
    );
});

test("the owner's switch lets cashiers add customers and take their payments, and no more", async () => {
    await saveBusiness(team.owner, { cashiersKeepBook: true });
    const cases = await casesAt(team, "Main");
    expect(await verdictsOf("cashier", itemsOf(cases))).toEqual(
        expected(cases, (roles, name) => roles.includes("cashier") || BOOK_KEEPING.includes(name)),
    );
});

test("nothing can be done at a location that is not the member's", async () => {
    const items = await itemsAt(team, "Branch");
    const verdicts = await verdictsOf("manager", items);
    const located = Object.keys(items).filter(name => {
        const { op, payload } = items[name];
        return op === "reverse" || payload.locationId || payload.patch?.locationId;
    });
    expect(located.length).toBeGreaterThanOrEqual(20);
    for (const name of located) expect([name, verdicts[name]]).toEqual([name, "otherLocation"]);
});

test("a sale cannot take the id of another sale's void, or charge a supplier", async () => {
    const { sale, saleReturn, delivery } = await itemsAt(team, "Main");
    const results = await pushItems(shops.cashier, [
        { ...sale, id: reversalId(saleReturn.payload.saleId) },
        { ...sale, payload: { ...sale.payload, contactId: delivery.payload.contactId } },
        { ...sale, payload: { ...sale.payload, total: 1 } },
    ]);
    expect(results.map(result => result.error.code)).toEqual([
        "invalid",
        "wrongParty",
        "amountsDisagree",
    ]);
});

test.each(ROLES)("exporting and syncing as %s", async role => {
    const shop = shops[role];
    const exported = await shop
        .request({ method: "post", url: "/export", data: {}, responseType: "arraybuffer" })
        .then(
            () => true,
            () => false,
        );
    expect(exported).toBe(role === "owner");

    const { rows, documents } = await shop.request({ url: "/sync/pull" });
    const sent = JSON.stringify({ rows, documents });
    expect(/cost\w*":\d/i.test(sent)).toBe(role !== "cashier");
    expect(sent.includes('"supplier"')).toBe(role !== "cashier");
    // Goods that crossed to Main are its business too.
    const atBranch = documents.filter(
        doc => doc.locationId === team.locationId("Branch") && !doc.toLocationId,
    );
    expect(atBranch.length > 0).toBe(role === "owner");
});
