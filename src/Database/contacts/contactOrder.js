import { LIMIT } from "../connection.js";

const DEBTORS = ["all", "unsettled", "owing", "overdue"];
const CREDITORS = ["all", "unsettled", "inCredit"];

const run = (index, condition, order, filters) => ({ index, condition, order, filters });

// Each order is a few runs, one after another, and an index holds each run already sorted.
const RUNS = {
    balance: [
        run("contactsByBalance", "balance <> 0 AND balance > 0", "balance DESC, sortName", DEBTORS),
        run("contactsByName", "balance = 0", "sortName", ["all"]),
        run(
            "contactsByBalance",
            "balance <> 0 AND balance < 0",
            "balance DESC, sortName",
            CREDITORS,
        ),
    ],
    overdue: [
        run("contactsByDue", "oldestDue IS NOT NULL", "oldestDue, sortName", DEBTORS),
        run("contactsByName", "oldestDue IS NULL", "sortName", CREDITORS),
    ],
};

/** Reads a page of contacts by balance or by longest overdue, without sorting the whole list. */
export const sortedContacts =
    (sort, filter) =>
    async (db, { columns, where, params }, { offset, limit }) => {
        const rows = [];
        let skip = offset;
        for (const { index, condition, order, filters } of RUNS[sort]) {
            if (!filters.includes(filter) || rows.length === limit) continue;
            const from = `FROM contacts INDEXED BY ${index} WHERE ${where} AND ${condition}`;
            const sql = `SELECT ${columns} ${from} ORDER BY ${order} ${LIMIT} OFFSET ?`;
            const found = await db.all(sql, [...params, limit - rows.length, skip]);
            rows.push(...found);
            if (found.length > 0) skip = 0;
            if (skip > 0) skip -= (await db.get(`SELECT count(*) AS count ${from}`, params)).count;
        }
        return rows;
    };
