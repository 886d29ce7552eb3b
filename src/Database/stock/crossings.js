import { openFold } from "../../Rules/stock/fold.js";
import { returned } from "../../Rules/stock/movements.js";
import { holdingsAt } from "./levels.js";
import { readOrigins } from "./stored.js";

// What crosses locations records its value, since the receiving side cannot work that out.

/** The value with which each `{ line, qty }` of a sale would come back at another branch. */
export const returnValues = async (db, sale, picked) => {
    const doc = { id: "", saleId: sale.id, saleLocationId: sale.locationId, restock: true };
    const leaving = picked.flatMap((part, index) =>
        returned(doc, { ...sale.lines[part.line], ...part, value: 0 }, { index }).slice(0, 1),
    );
    const values = picked.map(() => 0);
    const fold = openFold(leaving, (_, { n }, { restate = 0 }) => (values[n] = restate));
    for (const { movement, outcome } of await readOrigins(db, leaving)) {
        fold.remember(movement, outcome);
    }
    const ids = leaving.map(movement => movement.productId);
    const holdings = await holdingsAt(db, sale.locationId, ids);
    for (const movement of leaving) {
        fold.add({ holding: holdings.get(movement.productId), prices: [] }, movement);
    }
    return values;
};

const RESTATEMENTS = `FROM links CROSS JOIN documents d ON d.id = links.documentId
    WHERE links.targetId = m.documentId AND links.kind = 'restatement' AND d.body ->> 'line' = m.n`;

/** A device has stated this very value before, and another has had the last word. */
const OVERRULED = `EXISTS (SELECT 1 ${RESTATEMENTS} AND d.body ->> 'deviceId' = ?
        AND d.body ->> 'value' = m.more ->> '$.outcome.restate')
    AND (SELECT d.body ->> 'deviceId' ${RESTATEMENTS} ORDER BY d.at DESC LIMIT 1) <> ?`;

/**
 * The earliest crossing out of the locations of `here` that records another value than it took, as
 * `{ targetId, line, value, lastStatedAt }`. Those in which the device `yielding` was overruled are left out.
 */
export const firstMisstated = (db, here, yielding = null) =>
    db.get(
        `SELECT documentId AS targetId, n AS line, more ->> '$.outcome.restate' AS value,
            max(at, coalesce((SELECT max(at) FROM links CROSS JOIN documents ON id = links.documentId
                WHERE links.targetId = m.documentId AND links.kind = 'restatement'), 0)) AS lastStatedAt
        FROM movements m INDEXED BY movementsToRestate WHERE ${here.sql}
            AND type IN ('transfer_out', 'return_away') AND more ->> '$.outcome.restate' IS NOT NULL
            AND NOT (${OVERRULED})
        ORDER BY at LIMIT 1`,
        [...here.params, yielding, yielding],
    );
