import { dueDate } from "../../Rules/contacts/ledger.js";
import { claimsTax } from "../../Rules/purchasing/bill.js";
import { act } from "../act.js";
import { readAccount } from "../contacts/contacts.js";
import { checkExpiry } from "../stock/stock.js";
import { billLineOf, costPrice, productsOfLines, untrackedFlag } from "./lines.js";
import { planSendingBack } from "./sendingBack.js";

/** Leaves out the fields that are blank or zero, so that a plain delivery stays a small record. */
const used = fields => Object.fromEntries(Object.entries(fields).filter(([, value]) => value));

const deliveryLines = async (tx, { locationId, lines }) =>
    (await productsOfLines(tx, locationId, lines)).map((product, index) => {
        const { free, expiry } = lines[index];
        checkExpiry(product, expiry, `lines.${index}.expiry`);
        return {
            ...billLineOf(product, lines[index], costPrice(product)),
            ...used({ free, expiry, untracked: untrackedFlag(product) }),
        };
    });

/**
 * Goods in, on an earlier `date` if one is given. Lines may have `free` goods and an `expiry`, and the
 * bill a `discount`, `charges`, `tax` and a `photoId`. `tenders` is what was paid on the spot, by method.
 */
export const receiveGoods = (shop, input) =>
    act(
        shop,
        "delivery",
        async ({ tx, stampOn, number }) => {
            const { locationId, supplierId, invoiceNumber, orderId, tenders = {} } = input;
            const { discount, charges, tax, photoId, reference } = input;
            const lines = await deliveryLines(tx, input);
            const supplier = supplierId && (await readAccount(tx, supplierId));
            const when = await stampOn(input.date, { locationId });
            const taxClaimed = tax > 0 && claimsTax(shop.business);
            return {
                ...when,
                ...{ locationId, number: number("D"), invoiceNumber, orderId, lines },
                ...used({ discount, charges, tax, taxClaimed, photoId, reference }),
                tenders: used(tenders),
                ...(supplier && {
                    contactId: supplier.id,
                    contactName: supplier.name,
                    due: dueDate(when.date, supplier),
                }),
            };
        },
        input.id,
    );

/**
 * Goods back to a supplier, at what they charged and with its tax, unless those are given. With a
 * `deliveryId`, the goods leave that delivery's batches and the credit settles it first; more than
 * came in it needs `moreThanCame`. A line's `expiry` chooses its batch.
 */
export const returnToSupplier = (shop, input) =>
    act(
        shop,
        "supplierReturn",
        async ({ tx, stamp, number }) => {
            const { locationId, deliveryId, reason } = input;
            const plan = await planSendingBack(tx, shop.business, input);
            const { supplier, delivery, lines, tax } = plan;
            const moreThanCame = input.moreThanCame && plan.beyond.length > 0;
            return {
                ...stamp(delivery),
                ...{ locationId, number: number("B"), deliveryId, reason, lines },
                ...used({ tax, taxClaimed: tax > 0 && plan.taxClaimed, moreThanCame }),
                ...{ contactId: delivery?.contactId ?? supplier.id, contactName: supplier.name },
            };
        },
        input.id,
    );
