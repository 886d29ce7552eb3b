import { MANAGERS, SELLERS, reversing, saleItem } from "../items.js";

export default async ({ here, product, customer, onCredit }) => ({
    sale: [SELLERS, saleItem(product.id, { ...here, contactId: customer.id }).payload],
    "sale correction": [
        MANAGERS,
        saleItem(product.id, { ...here, corrects: (await onCredit()).id }).payload,
    ],
    saleReturn: [
        MANAGERS,
        {
            ...{ ...here, saleId: (await onCredit()).id, lines: [{ line: 0, qty: 1000 }] },
            ...{ restock: true, method: "account", total: 100, tax: 0, refund: 0 },
        },
    ],
    "reverse sale": [MANAGERS, reversing(await onCredit())],
});
