import { saveBusiness } from "../../src/Api/business/business.js";
import { getAccount } from "../../src/Api/contacts/contacts.js";
import { recordPayment } from "../../src/Api/contacts/payments.js";
import { saveStaff } from "../../src/Api/counter/staff.js";
import { getReceipt, listSales } from "../../src/Api/receipts/sales.js";
import { returnGoods, sell } from "../../src/Api/selling/selling.js";
import { formatFor } from "../../src/Config/format.js";
import i18next from "../../src/Config/i18n.js";
import { describeReceipt } from "../../src/Paper/receipt.js";
import { plainText, rollRows } from "../../src/Paper/roll.js";
import { addDays } from "../../src/Rules/dates.js";
import { voidEffects } from "../../src/Screens/receipts/voidEffects.js";
import { addCustomer, addProduct, here, sellUnits, withServer } from "../support/shop.js";

const context = withServer();
const CARTON = { id: "carton", name: "Carton", size: 24_000 };

const wordsOf = shop => ({
    t: i18next.getFixedT(null, "selling"),
    format: formatFor(shop.business, "en-US"),
});

const contentOf = async (shop, { id }, options) =>
    describeReceipt(await getReceipt(shop, id), {
        ...wordsOf(shop),
        ...options,
        business: shop.business,
    });

const textOf = async (shop, doc, options) =>
    plainText(rollRows({ ...(await contentOf(shop, doc, options)), business: { name: "Shop" } }));

const takeBack = (shop, sale, qty, more) =>
    returnGoods(shop, {
        saleId: sale.id,
        locationId: here(shop),
        lines: [{ line: 0, qty }],
        ...more,
    });

const numbers = async (shop, options = {}) =>
    (await listSales(shop, options)).items.map(doc => doc.number);

test("with a tax number, A4 is a tax invoice, and a return's is a credit note", async () => {
    const business = { currency: "INR", country: "IN", taxRate: 18_000 };
    const { owner: shop } = await context.open({ business });
    await saveBusiness(shop, {
        taxNumber: "33AAAAA0000A1Z5",
        howToPay: "UPI shop@bank",
        roundTo: 100,
        methods: [{ id: "m_upi", name: "UPI" }],
    });
    const biscuits = await addProduct(shop, {
        ...{ name: "Biscuits", unit: "pcs", price: 1000, taxRate: 5000, taxCode: "1905" },
        packs: [{ ...CARTON, price: 21_600 }],
    });
    const soap = await addProduct(shop, { name: "Soap", unit: "kg", price: 9950 });
    const milk = await addProduct(shop, { name: "Milk", price: 3000, taxable: false });
    const customer = await addCustomer(shop, { address: "4 Hill Road", taxNumber: "33BBB" });
    const sale = await sell(shop, {
        locationId: here(shop),
        customerId: customer.id,
        lines: [
            { productId: biscuits.id, qty: 48_000, pack: CARTON },
            { productId: soap.id, qty: 1500 },
            { productId: milk.id, qty: 1000 },
        ],
        tenders: { m_upi: 20_000 },
        references: { m_upi: "UTR77" },
        note: "Leave at the gate",
    });

    const invoice = await contentOf(shop, sale, { sheet: true });
    expect(invoice.title).toBe("Tax invoice");
    expect(invoice.facts).toEqual(
        expect.arrayContaining([
            { label: "Address", value: "4 Hill Road" },
            { label: "Customer's tax no.", value: "33BBB" },
        ]),
    );
    expect(invoice.table.rows.map(row => row.slice(1))).toEqual([
        ["1905", "5%", "2 Carton", "₹216.00", "₹432.00"],
        [undefined, "18%", "1.5 kg", "₹99.50", "₹149.25"],
        [undefined, "", "1", "₹30.00", "₹30.00"],
    ]);
    expect(invoice.sections[0].table.rows).toEqual([
        ["5%", "₹432.00", "₹10.80", "₹10.80"],
        ["18%", "₹149.25", "₹13.43", "₹13.43"],
        ["Not taxed", "₹30.00", "₹0.00", "₹0.00"],
    ]);

    const text = await textOf(shop, sale, { servedBy: "Meena" });
    expect(text).toMatch(/^Shop\nReceipt\n[^]*Served by: Meena/);
    expect(text.slice(text.indexOf("Subtotal")).split("\n")).toEqual([
        ...["Subtotal: ₹611.25", "CGST 2.5%: ₹10.80", "SGST 2.5%: ₹10.80"],
        ...["CGST 9%: ₹13.43", "SGST 9%: ₹13.43", "Rounding: ₹0.29", "Total: ₹660.00"],
        ...["UPI: ₹200.00", "UPI ref.: UTR77", ""],
        ...["Previous balance: ₹0.00", "This bill: ₹660.00", "Paid: ₹200.00"],
        ...["New balance: ₹460.00", expect.stringMatching(/^Due: /), ""],
        ...["Note", "Leave at the gate", "", "How to pay", "UPI shop@bank"],
    ]);

    const back = await takeBack(shop, sale, 29_000, { method: "m_upi" });
    expect(await textOf(shop, back, { sheet: true })).toMatch(
        /Credit note[^]*Invoice: A-0001 · [^]*1 Carton, 5 pcs × ₹216.00\/Carton: ₹261.00/,
    );
    expect(await textOf(shop, sale)).toContain("Returned (A-R0001): ₹274.00");
});

test("an earlier-dated receipt has no balances, and a correction and its sale name each other", async () => {
    const { owner: shop } = await context.open();
    const [rice, customer] = [await addProduct(shop), await addCustomer(shop)];
    await sellUnits(shop, rice, 9, { customer });
    const earlier = await sellUnits(shop, rice, 2, { customer, date: addDays(shop.today(), -3) });
    expect(await textOf(shop, earlier)).toContain("On credit: $2.00");
    expect(await textOf(shop, earlier)).not.toMatch(/balance|23:59/);

    const first = await sellUnits(shop, rice, 5);
    const second = await sellUnits(shop, rice, 4, { corrects: first.id, tenders: { card: 400 } });
    expect(await textOf(shop, first)).toMatch(/VOID[^]*Corrected by: A-0004/);
    expect(await textOf(shop, second)).toContain("Corrects: A-0003");
    expect((await getReceipt(shop, second.id)).difference).toEqual({ cash: -500, card: 400 });
});

test("a void says each method's part, and when a later payment leaves credit", async () => {
    const { owner: shop } = await context.open();
    const [rice, customer] = [await addProduct(shop), await addCustomer(shop)];
    const effects = async ({ id }) => {
        const { balance } = await getAccount(shop, customer.id);
        return voidEffects(await getReceipt(shop, id), balance, wordsOf(shop));
    };
    const split = await sellUnits(shop, rice, 50, { tenders: { cash: 2500, card: 3000 } });
    expect(await effects(split)).toMatch(/Hand back \$20.00 \(Cash\) and \$30.00 \(Card\).$/);

    const owed = await sellUnits(shop, rice, 50, { customer });
    expect(await effects(owed)).toMatch(/\$50.00 comes off the customer's balance.$/);
    await sellUnits(shop, rice, 10, { customer });
    const payment = { contactId: customer.id, direction: "in", method: "cash", amount: 3000 };
    await recordPayment(shop, { ...payment, locationId: here(shop) });
    expect(await effects(owed)).toMatch(/\$30.00 already paid .* leaves them \$20.00 in credit.$/);
});

test("Sales lists returns too, and finds both by number or customer", async () => {
    const { owner: shop } = await context.open();
    const rice = await addProduct(shop);
    await takeBack(shop, await sellUnits(shop, rice, 2), 2000);
    await takeBack(
        shop,
        await sellUnits(shop, rice, 2, { customer: await addCustomer(shop) }),
        500,
    );
    await sellUnits(shop, rice, 1);

    expect((await listSales(shop, {})).items.map(doc => [doc.number, doc.returned])).toEqual([
        ["A-0003", null],
        ["A-R0002", null],
        ["A-0002", "part"],
        ["A-R0001", null],
        ["A-0001", "whole"],
    ]);
    expect(await numbers(shop, { offset: 1, limit: 2 })).toEqual(["A-R0002", "A-0002"]);
    for (const [query, found] of [
        ["1", ["A-R0001", "A-0001"]],
        ["a-0001", ["A-0001"]],
        ["A-R0001", ["A-R0001"]],
        ["r2", ["A-R0002"]],
        ["B-R0001", []],
        ["kiosk", ["A-R0002", "A-0002"]],
        ["%", []],
    ])
        expect([query, await numbers(shop, { query })]).toEqual([query, found]);
});

test("Sales filters by person, and cashiers and staff get only their own", async () => {
    const team = await context.open();
    const shop = team.owner;
    const rice = await addProduct(shop);
    const owners = await sellUnits(shop, rice, 1);
    const ada = await saveStaff(shop, { name: "Ada", pin: "2580" });
    await team.syncAll();
    const cashier = await team.addMember("cashier");
    const { number } = await sellUnits(cashier, rice, 1);
    await team.syncAll();
    expect(await numbers(cashier)).toEqual([number]);
    for (const query of [number, "b1"]) expect(await numbers(shop, { query })).toEqual([number]);

    await shop.counter.setPin("1379");
    await shop.counter.lock();
    await shop.counter.unlock({ staffId: ada.id, pin: "2580" });
    await sellUnits(shop, rice, 1);
    expect(await numbers(shop, { personId: shop.userId })).toEqual(["A-0002"]);
    expect(await numbers(shop, { query: "1" })).toEqual([]);
    expect(await getReceipt(shop, owners.id)).not.toHaveProperty("total");

    await shop.counter.unlock({ pin: "1379" });
    expect(await numbers(shop, { personId: ada.id })).toEqual(["A-0002"]);
    expect(await numbers(shop, { personId: shop.userId })).toEqual(["A-0001"]);
});

test.each([
    [false, "Tax 10%: $1.15\nTotal: $12.65\nTaken off the account: $12.65"],
    [true, "Includes tax 10%: $1.04\nTotal: $11.50\nTaken off the account: $11.50"],
])("a damaged return shows its discount and tax (included: %s)", async (pricesIncludeTax, end) => {
    const { owner: shop } = await context.open({ business: { taxRate: 10_000, pricesIncludeTax } });
    const oil = await addProduct(shop, { price: 1250 });
    const sale = await sellUnits(shop, oil, 2, {
        customer: await addCustomer(shop),
        lines: [{ productId: oil.id, qty: 2000, discount: 200 }],
        tenders: { cash: 3000 },
    });
    const back = await takeBack(shop, sale, 1000, { restock: false, method: "account" });
    expect(await textOf(shop, back)).toContain("Goods: Damaged");
    expect(await textOf(shop, back)).toContain(`Subtotal: $12.50\nDiscount: -$1.00\n${end}`);
});
