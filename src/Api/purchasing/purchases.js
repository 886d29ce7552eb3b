import { IN_LIST, list } from "../../Database/connection.js";
import { NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf, findRow, findRows } from "../../Database/rows.js";
import { termsOf } from "../../Database/search.js";
import { isCountedSince } from "../../Database/stock/levels.js";
import { partId } from "../../Rules/ids.js";
import { linesTotal } from "../../Rules/purchasing/bill.js";
import { OPEN_ORDER_STATUSES, orderStatus } from "../../Rules/purchasing/order.js";
import { leftToSendBack } from "../../Rules/purchasing/sendingBack.js";
import { need } from "../act.js";
import { readContact } from "../contacts/contacts.js";
import { getDocument, STATUS_COLUMNS, withStatus } from "../documents.js";
import { atLocations, pagedSql, rangeOf } from "../paging.js";
import { linkedInForce } from "./supplies.js";

const RECENT_DELIVERIES = 500;

const productsOf = async (shop, lines) =>
    Object.fromEntries(
        await findRows(
            shop.db,
            "product",
            lines.map(line => line.productId),
        ),
    );

const spotPaymentsOf = (shop, { id, tenders = {} }) =>
    Promise.all(
        Object.keys(tenders)
            .filter(method => tenders[method] > 0)
            .map(method => getDocument(shop, partId(id, method))),
    );

/**
 * A delivery or a return to a supplier, with its `products` by id, its `payments` on the spot, what
 * was `sentBack` of it and is `left`, and whether any of its goods have been `countedSince`.
 */
export const getDelivery = async (shop, id) => {
    need(shop, "seeSuppliers");
    const doc = await getDocument(shop, id);
    if (!doc || doc.partial) return null;
    const sentBack = await linkedInForce(shop.db, id, "supplierReturn");
    return {
        ...doc,
        sentBack,
        payments: (await spotPaymentsOf(shop, doc)).filter(Boolean),
        countedSince: await isCountedSince(
            shop.db,
            doc.locationId,
            doc.lines.map(line => line.productId),
            doc.at,
        ),
        left: doc.kind === "delivery" ? leftToSendBack(doc, sentBack) : [],
        products: await productsOf(shop, doc.lines),
    };
};

// A supplier who has been renamed is found by the new name too.
const HAS_WORD = `AND (instr(deliveries.search, ?) OR deliveries.supplierId IN
    (SELECT id FROM contacts WHERE contacts.kind = 'supplier' AND instr(sortName, ?)))`;

/**
 * A page of one location's documents of a `kind` (delivery or supplierReturn), newest first, between
 * `from` and `to`. A `query` finds them by number, invoice, reference, supplier or product.
 */
export const listDeliveries = async (shop, options) => {
    need(shop, "seeSuppliers");
    const words = termsOf(options.query).flat();
    return pagedSql(
        shop.db,
        options,
        `SELECT ${STATUS_COLUMNS} FROM deliveries
        CROSS JOIN documents ON documents.id = deliveries.documentId
        WHERE deliveries.kind = ? AND deliveries.locationId = ? AND deliveries.date BETWEEN ? AND ?
        ${words.map(() => HAS_WORD).join(" ")}
        ORDER BY deliveries.date DESC, deliveries.at DESC, deliveries.documentId DESC`,
        [
            ...[options.kind, options.locationId, ...rangeOf(options)],
            ...words.flatMap(word => [word, word]),
        ],
        withStatus(shop),
    );
};

/** The supplier's recent delivery that already has this invoice number, if one stands. */
export const findInvoice = async (shop, supplierId, invoiceNumber) => {
    need(shop, "seeSuppliers");
    const stored = await shop.db.get(
        `SELECT body FROM (SELECT id, body FROM documents WHERE contactId = ? AND kind = 'delivery'
            ORDER BY date DESC, at DESC LIMIT ${RECENT_DELIVERIES})
        WHERE json_extract(body, '$.invoiceNumber') = ? COLLATE NOCASE AND ${NOT_REVERSED}`,
        [supplierId, invoiceNumber.trim()],
    );
    return stored ? bodyOf(stored) : null;
};

const withFigures = order => ({
    ...order,
    status: orderStatus(order),
    total: linesTotal(order.lines),
});

/** An order with its `deliveries`, the `status` that they leave, `total`, `supplier` and `products` by id. */
export const getOrder = async (shop, id) => {
    need(shop, "seeSuppliers");
    const order = await findRow(shop.db, "order", id);
    if (!order) return null;
    return {
        ...withFigures(order),
        deliveries: await linkedInForce(shop.db, id, "delivery"),
        supplier: await readContact(shop.db, order.supplierId),
        products: await productsOf(shop, order.lines),
    };
};

/** A page of orders, newest first. Without a `status`, the ones that are still open. */
export const listOrders = async (shop, options) => {
    need(shop, "seeSuppliers");
    const at = atLocations(shop, options.locationId);
    return pagedSql(
        shop.db,
        options,
        `SELECT body, (SELECT json_extract(contacts.body, '$.name') FROM contacts
            WHERE contacts.id = json_extract(orders.body, '$.supplierId')) AS supplierName
        FROM orders WHERE status ${IN_LIST} AND ${at.sql} ORDER BY createdAt DESC`,
        [list(options.status ? [options.status] : OPEN_ORDER_STATUSES), ...at.params],
        stored => ({ ...withFigures(bodyOf(stored)), supplierName: stored.supplierName }),
    );
};

export const openOrdersAt = async (shop, locationId) =>
    (await listOrders(shop, { locationId, limit: Number.MAX_SAFE_INTEGER - 1 })).items;
