import * as v from "valibot";

// The shape of a scenario file. A step or field that is not here is an error.

const names = text => text.split(" ").filter(Boolean);
const anyOf = text => Object.fromEntries(names(text).map(name => [name, v.optional(v.unknown())]));
const object = (text, entries) => v.strictObject({ ...anyOf(text), ...entries });
const listOf = text => v.optional(v.array(object(text)));

const GOODS_IN = "sku pack qty free cost amount expiry";

const ACTIONS = {
    product: [
        "sku name barcode cost price taxable reorderLevel tracksExpiry archived taxRate tracksStock prices",
        { packs: listOf("name size price barcode prices") },
    ],
    contact: ["kind name phone email address creditLimit termsDays opening area taxNumber level"],
    receive: [`supplier date discount charges tax pay ${GOODS_IN}`, { lines: listOf(GOODS_IN) }],
    sell: [
        "customer date discount pay",
        { lines: listOf("sku pack scan qty price discount amount name") },
    ],
    void: ["sale"],
    return: ["sale refund restock", { lines: listOf("line qty") }],
    payment: ["contact amount method direction bills"],
    reverse: ["delivery payment mistake"],
    note: ["contact amount bills"],
    writeOff: ["contact amount"],
    supplierReturn: ["supplier sku qty delivery cost expiry"],
    merge: ["from into"],
    unmerge: ["from"],
    import: ["file kind"],
    adjust: ["sku qty reason expiry"],
    transfer: ["sku qty to"],
    convert: ["sku qty into intoQty"],
    count: ["counted"],
    expense: ["amount category method"],
    plan: ["plan"],
    close: ["counted float start paidOut"],
    sync: ["pulls"],
    access: ["device role locations removed"],
    accept: [""],
    clock: ["offBy"],
    lose: [""],
    backup: [""],
    restore: ["byHand"],
};

/** Each read's fields and, where `is` may give just some of its value's keys, those keys. */
const READS = {
    sale: ["sale", "subtotal discount tax taxes rounding total paid change status"],
    balance: ["contact"],
    bills: ["contact"],
    ageing: ["contact"],
    statement: ["contact from to", "opening closing"],
    history: ["contact", "count total"],
    owed: ["to area", "byCustomers toSuppliers"],
    contacts: ["kind query"],
    contact: ["name", "phone email address creditLimit balance"],
    products: ["query"],
    product: ["sku name", "name price cost stock"],
    value: ["sku to"],
    stock: ["sku"],
    batches: ["sku"],
    alerts: [""],
    report: ["from to", "sales tax taxPaid grossProfit profit afterLosses"],
    cash: ["", "position cardAndTransferSales"],
    money: [""],
    close: ["close", "expected difference"],
    outbox: ["", "pending refused"],
    review: [""],
};

const ANY_STEP = "on location at";

const FILE = object("title", {
    business: v.optional(
        object(
            "currency taxRate pricesIncludeTax timeZone plan locations country taxNumber roundTo methods priceLevels",
        ),
    ),
    devices: v.optional(v.record(v.string(), object("role locations"))),
    steps: v.array(v.unknown()),
});

const STEPS = new Map([
    ...Object.entries(ACTIONS).map(([name, [fields, lists]]) => [
        `do ${name}`,
        object(`do as refused ${ANY_STEP} ${fields}`, lists),
    ]),
    ...Object.entries(READS).map(([name, [fields, keys]]) => [
        `read ${name}`,
        object(`read is ${ANY_STEP} ${fields}`, keys && { is: v.nullish(object(keys)) }),
    ]),
]);

const check = (schema, value) => {
    const { success, issues } = v.safeParse(schema, value);
    if (!success) throw new Error(`The runner does not know "${v.getDotPath(issues[0])}" here.`);
};

export const checkFile = scenario => check(FILE, scenario);

export const checkStep = step => {
    const schema = STEPS.get(step.read ? `read ${step.read}` : `do ${step.do}`);
    if (!schema) throw new Error(`There is no step "${step.read ?? step.do}".`);
    check(schema, step);
};

export const takesSomeKeys = read => READS[read].length > 1;
