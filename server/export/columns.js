import { madeBy } from "../../src/Rules/records/stamp.js";

// A column is its heading and a function from a record, or from a line and its record, to a cell.

export const field = name => record => record[name];

export const yesNo = value => (value ? "yes" : "no");

export const flag = name => record => yesNo(record[name]);

export const timeOf = ({ at }) => new Date(at).toISOString();

export const NAMED = { Id: field("id"), Name: field("name"), Archived: flag("archived") };

/** A record's own columns, for a sheet that has a line for each of its parts. */
export const ofRecord = (columns, within = record => record) =>
    Object.fromEntries(
        Object.entries(columns).map(([heading, cell]) => [
            heading,
            (_, record) => cell(within(record)),
        ]),
    );

/** The columns that need the business's currency or the facts gathered from its other records. */
export const columnsOf = (numbers, facts) => {
    const reading = convert => name => record => convert(record[name]);
    const money = reading(numbers.money);
    const quantity = reading(numbers.quantity);
    const nameAt = reading(facts.nameOf);
    const goods = {
        "Product id": field("productId"),
        Product: line => line.name ?? facts.nameOf(line.productId),
        Quantity: quantity("qty"),
        "Unit cost": money("unitCost"),
    };
    const heading = {
        Id: field("id"),
        Number: field("number"),
        Date: field("date"),
        "Time (UTC)": timeOf,
        Location: nameAt("locationId"),
        Contact: doc => facts.nameOf(doc.contactId) ?? doc.contactName,
        By: doc => facts.nameOf(madeBy(doc)),
        Reversed: doc => yesNo(facts.isReversed(doc.id)),
    };
    return { money, quantity, nameAt, goods, heading };
};
