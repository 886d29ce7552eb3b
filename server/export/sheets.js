import { entriesOf } from "../../src/Rules/entries.js";
import { movementsOf } from "../../src/Rules/movements.js";
import { orderStatus } from "../../src/Rules/records.js";
import { lineNet, takings } from "../../src/Rules/sale.js";
import { cellNumbers } from "../../src/Rules/spreadsheet.js";
import { COSTING } from "../books/shelf.js";

const yesNo = value => (value ? "yes" : "no");

const timeOf = at => new Date(at).toISOString();

/**
 * The export's files. Each names the `rows` kind that it reads, or else reads documents, of some
 * `kinds` or of all. `lines` turns one record into lines whose keys are the column headings.
 */
export const sheetsOf = ({ currency }, { nameOf, balances, reversed }) => {
    const { money, quantity } = cellNumbers(currency);

    const heading = doc => ({
        Id: doc.id,
        Number: doc.number,
        Date: doc.date,
        "Time (UTC)": timeOf(doc.at),
        Location: nameOf(doc.locationId),
        Contact: nameOf(doc.contactId) ?? doc.contactName,
        By: nameOf(doc.userId),
        Reversed: yesNo(reversed.has(doc.id)),
    });
    const goods = line => ({
        "Product id": line.productId,
        Product: line.name ?? nameOf(line.productId),
        Quantity: quantity(line.qty),
        "Unit cost": money(line.unitCost),
    });
    const named = row => [{ Id: row.id, Name: row.name, Archived: yesNo(row.archived) }];
    const contacts = kind => ({
        rows: "contact",
        lines: row =>
            row.kind !== kind
                ? []
                : [
                      {
                          ...named(row)[0],
                          "Contact person": row.person,
                          Phone: row.phone,
                          "Second phone": row.phone2,
                          Email: row.email,
                          Address: row.address,
                          Area: row.area,
                          "Tax number": row.taxNumber,
                          Notes: row.notes,
                          "Credit limit": money(row.creditLimit),
                          "Terms (days)": row.termsDays,
                          Balance: money(balances.get(row.id) ?? 0),
                          "Merged into": row.mergedInto,
                      },
                  ],
    });

    return {
        business: {
            rows: "business",
            lines: row => [
                {
                    Name: row.name,
                    Currency: row.currency,
                    "Tax rate (%)": quantity(row.taxRate),
                    "Prices include tax": yesNo(row.pricesIncludeTax),
                    Country: row.country,
                    "Time zone": row.timeZone,
                    Address: row.address,
                    Phone: row.phone,
                    "Tax number": row.taxNumber,
                    "Receipt footer": row.receiptFooter,
                    Plan: row.plan,
                },
            ],
        },
        locations: { rows: "location", lines: named },
        categories: { rows: "category", lines: named },
        team: {
            rows: "member",
            lines: ({ email, role, status, locationIds }) => [
                {
                    Email: email,
                    Role: role,
                    Status: status,
                    Locations: locationIds.map(nameOf).join("; "),
                },
            ],
        },
        products: {
            rows: "product",
            lines: row => [
                {
                    ...named(row)[0],
                    SKU: row.sku,
                    Barcode: row.barcode,
                    Category: nameOf(row.categoryId),
                    Unit: row.unit,
                    Cost: money(row.cost),
                    Price: money(row.price),
                    Taxable: yesNo(row.taxable),
                    "Reorder level": quantity(row.reorderLevel),
                    "Tracks expiry": yesNo(row.tracksExpiry),
                    Photo: row.photoId,
                },
            ],
        },
        stock: {
            rows: COSTING,
            lines: ({ id, levels }) =>
                Object.values(levels).map(level => ({
                    "Product id": id,
                    Product: nameOf(id),
                    Location: nameOf(level.locationId),
                    Quantity: quantity(level.qty),
                })),
        },
        customers: contacts("customer"),
        suppliers: contacts("supplier"),
        "purchase-orders": {
            rows: "order",
            lines: row =>
                row.lines.map(line => ({
                    Number: row.number,
                    Supplier: nameOf(row.supplierId),
                    Location: nameOf(row.locationId),
                    Status: orderStatus(row),
                    Expected: row.expectedDate,
                    ...goods(line),
                    Received: quantity(row.received[line.productId] ?? 0),
                })),
        },
        expenses: {
            rows: "expense",
            lines: row => [
                {
                    Date: row.date,
                    Location: nameOf(row.locationId),
                    Category: row.category,
                    Amount: money(row.amount),
                    Method: row.method,
                    Note: row.note,
                    Photo: row.photoId,
                    Removed: yesNo(row.archived),
                },
            ],
        },
        sales: {
            kinds: ["sale"],
            lines: doc => [
                {
                    ...heading(doc),
                    Subtotal: money(doc.subtotal),
                    Discount: money(doc.discount),
                    "Tax rate (%)": quantity(doc.taxRate),
                    Tax: money(doc.tax),
                    Total: money(doc.total),
                    Cash: money(takings(doc).cash),
                    Card: money(doc.tenders.card),
                    Transfer: money(doc.tenders.transfer),
                    Credit: money(doc.total - doc.paid),
                },
            ],
        },
        "sale-lines": {
            kinds: ["sale"],
            lines: doc =>
                doc.lines.map(line => ({
                    Sale: doc.number,
                    Date: doc.date,
                    Reversed: yesNo(reversed.has(doc.id)),
                    ...goods(line),
                    "Unit price": money(line.unitPrice),
                    Discount: money(line.discount),
                    Amount: money(lineNet(line)),
                    Taxable: yesNo(line.taxable),
                })),
        },
        returns: {
            kinds: ["return"],
            lines: doc =>
                doc.lines.map((line, n) => ({
                    ...heading(doc),
                    Sale: doc.saleNumber,
                    ...goods(line),
                    Restocked: yesNo(doc.restock),
                    Method: doc.method,
                    // A return's own figures stand on its first line, so that the columns add up.
                    Total: money(n === 0 ? doc.total : null),
                    Tax: money(n === 0 ? doc.tax : null),
                    "Paid back": money(n === 0 ? doc.refund : null),
                })),
        },
        purchases: {
            kinds: ["delivery", "supplierReturn"],
            lines: doc =>
                doc.lines.map(line => ({
                    ...heading(doc),
                    Kind: doc.kind,
                    "Supplier's invoice": doc.invoiceNumber,
                    ...goods(line),
                    Expiry: line.expiry,
                })),
        },
        payments: {
            kinds: ["payment"],
            lines: doc => [
                {
                    ...heading(doc),
                    Direction: doc.direction,
                    Amount: money(doc.amount),
                    Method: doc.method,
                    Reference: doc.reference,
                },
            ],
        },
        ledger: {
            lines: doc =>
                entriesOf(doc).map(entry => ({
                    Date: entry.date,
                    "Contact id": entry.contactId,
                    Contact: nameOf(entry.contactId),
                    Kind: entry.kind,
                    Number: entry.number,
                    Amount: money(entry.amount),
                    Due: entry.due,
                })),
        },
        movements: {
            lines: doc =>
                movementsOf(doc)
                    .filter(movement => movement.qty !== 0)
                    .map(movement => ({
                        "Record id": doc.id,
                        Date: movement.date,
                        Location: nameOf(movement.locationId),
                        Type: movement.type,
                        ...goods(movement),
                        Expiry: movement.expiry,
                        Reason: doc.reason,
                    })),
        },
        counts: {
            kinds: ["count"],
            lines: doc =>
                doc.lines.map(line => ({
                    "Time (UTC)": timeOf(line.at),
                    Location: nameOf(doc.locationId),
                    Product: line.name,
                    Expected: quantity(line.expected),
                    Counted: quantity(line.counted),
                })),
        },
        activity: {
            lines: doc => [
                {
                    ...heading(doc),
                    Action: doc.entity ? `${doc.isNew ? "add" : "edit"} ${doc.entity}` : doc.kind,
                    Name: doc.name,
                    Changes: doc.patch && JSON.stringify(doc.patch),
                    Reason: doc.reason,
                    Note: doc.note,
                },
            ],
        },
    };
};
