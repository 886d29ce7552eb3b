import { MANAGERS, create, reversing } from "../items.js";
import { receiveGoods, returnToSupplier } from "../../../src/Api/purchasing/deliveries.js";

export default async ({ shop, here, product, supplier }) => {
    const line = { productId: product.id, name: product.name, qty: 1000, unitCost: 50 };
    const bill = { ...here, contactId: supplier.id, contactName: supplier.name, lines: [line] };
    const taxed = { tax: 4, taxClaimed: true };
    const goods = { locationId: here.locationId, supplierId: supplier.id, lines: [line] };
    return {
        delivery: [
            MANAGERS,
            {
                ...bill,
                ...taxed,
                discount: 2,
                charges: 3,
                lines: [{ ...line, free: 1000, expiry: "2030-01-01" }],
                tenders: { cash: 5 },
            },
        ],
        supplierReturn: [MANAGERS, { ...bill, ...taxed }],
        "reverse delivery": [MANAGERS, reversing(await receiveGoods(shop, goods))],
        "reverse supplierReturn": [MANAGERS, reversing(await returnToSupplier(shop, goods))],
        saveOrder: [MANAGERS, create({ ...here, supplierId: supplier.id, lines: [line] })],
    };
};
