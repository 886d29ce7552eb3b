import { utcDayOf } from "../../src/Rules/dates.js";
import { newId } from "../../src/Rules/ids.js";

export const OWNER = ["owner"];
export const MANAGERS = [...OWNER, "manager"];
export const OFFICE = [...MANAGERS, "accountant"];
export const SELLERS = [...MANAGERS, "cashier"];
export const READERS = ["cashier", "accountant"];
export const EVERYONE = [...MANAGERS, ...READERS];

export const stampNow = () => ({ at: Date.now(), date: utcDayOf(Date.now()), deviceId: "T" });

/** An outbox item for one unit at 100, on credit if it has a `contactId`. */
export const saleItem = (productId, fields) => ({
    id: newId(Date.now()),
    op: "sale",
    payload: {
        ...stampNow(),
        number: "T-1",
        lines: [{ productId, name: "Rice", qty: 1000, unitPrice: 100, discount: 0, taxable: true }],
        ...{ taxRate: 0, pricesIncludeTax: false, total: 100 },
        tenders: { cash: fields.contactId ? 0 : 100 },
        ...fields,
    },
});

export const create = (patch, extra) => ({ rowId: newId(), isNew: true, patch, ...extra });

export const reversing = doc => ({ targetId: doc.id, reason: "Typo" });
