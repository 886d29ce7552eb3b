import { entriesOf } from "../../Rules/records/effects.js";
import { list } from "../connection.js";

const rowOf = ({ contactId, date, at, id, kind, number, amount, due, bills, reverses }) => {
    return [contactId, date, at, id, kind, number, amount, due, bills && list(bills), reverses];
};

export const postEntries = async (change, docs, sign) => {
    const entries = docs.flatMap(entriesOf);
    if (sign > 0) {
        if (!change.isRebuilding) for (const entry of entries) change.entries.push(entry);
        return change.tx.runValues("INSERT INTO entries", entries.map(rowOf));
    }
    for (const { contactId, date, at, id } of entries) {
        const sql = "DELETE FROM entries WHERE contactId = ? AND date = ? AND at = ? AND id = ?";
        await change.tx.run(sql, [contactId, date, at, id]);
        change.accounts.add(contactId);
    }
};
