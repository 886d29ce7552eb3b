import { MANAGERS, create } from "../items.js";
import { newId } from "../../../src/Rules/ids.js";

export default ({ stamp: { date } }) => ({
    saveProduct: [
        MANAGERS,
        create({ name: "New", sku: newId(), barcode: newId(), price: 5, cost: 1 }),
    ],
    saveCategory: [MANAGERS, create({ name: newId() })],
    importContacts: [
        MANAGERS,
        {
            party: "customer",
            contacts: [{ id: newId(), patch: { name: "New" }, opening: { amount: 5, date } }],
        },
    ],
});
