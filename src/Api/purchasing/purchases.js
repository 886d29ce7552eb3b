import { IN_LIST, list } from "../../Database/connection.js";
import { NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf, findRow, findRows } from "../../Database/rows.js";
import {
    leftToSendBack,
    linesTotal,
    OPEN_ORDER_STATUSES,
} from "../../Rules/purchasing/purchasing.js";
import { orderStatus } from "../../Rules/purchasing/order.js";
import { readContact } from "../contacts/contacts.js";
import { returnsOf } from "./deliveries.js";
import { getDocument, STATUS_COLUMNS, withStatus } from "../documents.js";
import { atLocations, pagedSql } from "../paging.js";

const RECENT_DELIVERIES = 500;

const productsOf = async (shop, lines) =>
    Object.fromEntries(
        await findRows(
            shop.db,
            "product",
            lines.map(line => line.productId),
        ),
    );

const isCountedSince = async (db, { lines, locationId, at }) =>
    Boolean(
        await db.get(
            `SELECT 1 FROM counts WHERE productId ${IN_LIST} AND locationId = ? AND at > ? LIMIT 1`,
            [list(lines.map(line => line.productId)), locationId, at],
        ),
    );

/**
 * A delivery or a return to a supplier, with its `products` by id, what was `sentBack` of it, and
 * whether any of its goods have been `countedSince`.
 */
export const getDelivery = async (shop, id) => {
    const doc = await getDocument(shop, id);
    if (!doc || doc.partial) return null;
    const sentBack = await returnsOf(shop.db, id);
    return {
        ...doc,
        sentBack,
        countedSince: await isCountedSince(shop.db, doc),
        left: doc.kind === "delivery" ? leftToSendBack(doc, sentBack) : [],
        products: await productsOf(shop, doc.lines),
    };
};

/** A page of one location's documents of a `kind` (delivery or supplierReturn), newest first. */
export const listDeliveries = (shop, options) =>
    pagedSql(
        shop.db,
        options,
        `SELECT ${STATUS_COLUMNS} FROM documents WHERE kind = ? AND locationId = ?
        ORDER BY date DESC, at DESC`,
        [options.kind, options.locationId],
        withStatus(shop),
    );

/** The supplier's recent delivery that already has this invoice number, if one stands. */
export const findInvoice = async (shop, supplierId, invoiceNumber) => {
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

/** An order with its `status` as deliveries have left it, `total`, `supplier` and `products` by id. */
export const getOrder = async (shop, id) => {
    const order = await findRow(shop.db, "order", id);
    if (!order) return null;
    return {
        ...withFigures(order),
        supplier: await readContact(shop.db, order.supplierId),
        products: await productsOf(shop, order.lines),
    };
};

/** A page of orders, newest first. Without a `status`, the ones that are still open. */
export const listOrders = (shop, options) => {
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
