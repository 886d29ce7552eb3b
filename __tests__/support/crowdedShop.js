import { saveContact } from "../../src/Api/contacts/contacts.js";
import { receiveGoods, returnToSupplier } from "../../src/Api/purchasing/deliveries.js";
import { saveExpense } from "../../src/Api/money/expenses.js";
import { saveOrder } from "../../src/Api/purchasing/orders.js";
import { recordPayment } from "../../src/Api/contacts/payments.js";
import { saveCategory } from "../../src/Api/products/products.js";
import { closeTill } from "../../src/Api/counter/closing.js";
import { saveStaff } from "../../src/Api/counter/staff.js";
import { sell } from "../../src/Api/selling/selling.js";
import { transferStock } from "../../src/Api/stock/stock.js";
import { addDays } from "../../src/Rules/dates.js";
import { addCustomer, addProduct, here, sellUnits } from "./shop.js";

/** A wholesaler with long names and billions of naira, which is as hard as a layout gets. */
export const CROWDED = {
    name: "Okonkwo-Adeyemi & Daughters International Wholesale Limited",
    currency: "NGN",
    country: "NG",
    taxRate: 7500,
    locations: [
        "Balogun Market main warehouse, Lagos Island",
        "Onitsha Head Bridge distribution depot",
    ],
};

/** Gives the shop one of each kind of record. */
export const crowd = async shop => {
    const locationId = here(shop);
    const category = await saveCategory(shop, { name: "Generators, inverters and spare parts" });
    const generator = await addProduct(shop, {
        name: "Industrial diesel generator, 500 kVA, soundproof, with changeover panel",
        categoryId: category.id,
        cost: 98_765_432_100,
        price: 123_456_789_000,
        reorderLevel: 20_000,
    });
    const syrup = await addProduct(shop, {
        name: "Paracetamol paediatric suspension 120 mg/5 ml, strawberry",
        unit: "cartons",
        cost: 4_500_000,
        price: 5_250_050,
        tracksExpiry: true,
    });
    const name = "Chukwuemeka Oluwaseun Abdulrahman Engineering Services";
    const customer = await addCustomer(shop, { name, phone: "0803 123 4567" });
    await addCustomer(shop, { name });
    const { id: supplierId } = await saveContact(shop, {
        kind: "supplier",
        name: "West African Heavy Machinery and Pharmaceuticals Importers",
    });
    const lines = [
        { productId: generator.id, qty: 25_000 },
        { productId: syrup.id, qty: 125_000_500, expiry: addDays(shop.today(), 12) },
    ];
    const bought = { locationId, supplierId };
    await receiveGoods(shop, { ...bought, lines, invoiceNumber: "WAHM/LAG/2027/000123456" });
    await returnToSupplier(shop, { ...bought, lines: [{ productId: syrup.id, qty: 1000 }] });
    await saveOrder(shop, { ...bought, lines: [{ productId: generator.id, qty: 2000 }] });
    await transferStock(shop, {
        locationId,
        toLocationId: shop.locations[1].id,
        productId: syrup.id,
        qty: 2000,
    });
    await sellUnits(shop, generator, 12, { customer });
    await recordPayment(shop, { locationId, contactId: customer.id, amount: 234_567_890_100 });
    await saveExpense(shop, {
        locationId,
        category: "Clearing, demurrage and port charges",
        amount: 456_789_012_300,
        note: "Apapa terminal, three containers held over the long weekend",
    });
    const amount = 98_765_432_100;
    await sell(shop, {
        locationId,
        lines: [{ name: "Sundries", amount }],
        tenders: { cash: 2 * amount },
    });
    await closeTill(shop, { locationId, counted: 123_456_789_000 });
    await saveStaff(shop, { name: "Oluwadamilola Okonkwo-Adeyemi", pin: "1234" });
    return { generator, customer };
};
