import { saveBusiness } from "../../src/Api/business.js";
import { reversalId } from "../../src/Rules/ids.js";
import { OPERATIONS } from "../../src/Rules/operations/index.js";
import { ROLES } from "../../src/Rules/roles.js";
import { itemsAt, pushItems } from "../support/payloads.js";
import { withServer } from "../support/shop.js";

// These go straight to the server, past the device's own checks.

const context = withServer();
const OWNER = ["owner"];
const MANAGERS = ["owner", "manager"];
const OFFICE = ["owner", "manager", "accountant"];

const TABLE = {
    sale: ["owner", "manager", "cashier"],
    saleReturn: MANAGERS,
    "reverse sale": MANAGERS,
    "reverse payment": OFFICE,
    "reverse writeOff": MANAGERS,
    "reverse delivery": MANAGERS,
    "reverse supplierReturn": MANAGERS,
    "payment fromCustomer": OFFICE,
    "payment toCustomer": OFFICE,
    "payment toSupplier": OFFICE,
    "payment float": OFFICE,
    writeOff: MANAGERS,
    delivery: MANAGERS,
    supplierReturn: MANAGERS,
    adjust: MANAGERS,
    transfer: MANAGERS,
    convert: MANAGERS,
    count: MANAGERS,
    "saveContact newCustomer": MANAGERS,
    "saveContact withLimit": MANAGERS,
    "saveContact withOpening": MANAGERS,
    "saveContact newSupplier": MANAGERS,
    "saveContact edit": MANAGERS,
    importContacts: MANAGERS,
    mergeContact: MANAGERS,
    remindContact: OFFICE,
    saveProduct: MANAGERS,
    saveCategory: MANAGERS,
    saveOrder: MANAGERS,
    saveExpense: OFFICE,
    saveLocation: OWNER,
    saveBusiness: OWNER,
};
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

const expected = allowed =>
    Object.fromEntries(
        Object.keys(TABLE).map(name => [name, allowed(name) ? "accepted" : "forbidden"]),
    );

test("the table has every operation", () => {
    const covered = new Set(Object.keys(TABLE).map(name => name.split(" ")[0]));
    expect([...covered].sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test.each(ROLES)("every operation as %s", async role => {
    const verdicts = await verdictsOf(role, await itemsAt(team, "Main"));
    expect(verdicts).toEqual(expected(name => TABLE[name].includes(role)));
});

test("the owner's switch lets cashiers add customers and take their payments, and no more", async () => {
    await saveBusiness(team.owner, { cashiersKeepBook: true });
    const verdicts = await verdictsOf("cashier", await itemsAt(team, "Main"));
    expect(verdicts).toEqual(expected(name => name === "sale" || BOOK_KEEPING.includes(name)));
});

test("nothing can be done at a location that is not the member's", async () => {
    const items = await itemsAt(team, "Branch");
    const verdicts = await verdictsOf("manager", items);
    const located = Object.keys(items).filter(name => {
        const { op, payload } = items[name];
        return op === "reverse" || payload.locationId || payload.patch?.locationId;
    });
    expect(located).toHaveLength(20);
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
    const atBranch = documents.filter(doc => doc.locationId === team.locationId("Branch"));
    expect(atBranch.length > 0).toBe(role === "owner");
});
