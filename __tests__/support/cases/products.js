import { MANAGERS, create } from "../items.js";
import { newId } from "../../../src/Rules/ids.js";

export default ({ stamp: { date } }) => ({
    saveProduct: [
        MANAGERS,
        { ...create({ name: "New", sku: newId(), barcode: newId(), price: 5 }), cost: 1 },
    ],
    saveCategory: [MANAGERS, create({ name: newId() })],
    importProducts: [
        MANAGERS,
        {
            categories: [{ id: newId(), name: newId() }],
            products: [{ id: newId(), isNew: true, patch: { name: "New", sku: newId() }, cost: 1 }],
        },
    ],
    importContacts: [
        MANAGERS,
        {
            party: "customer",
            contacts: [{ id: newId(), patch: { name: "New" }, opening: { amount: 5, date } }],
        },
    ],
});
