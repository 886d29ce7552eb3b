import { flatMapped } from "../Rules/lists.js";
import { linksOf } from "../Rules/records/effects.js";

/** The cache of which documents refer to which. */
export default {
    tables: ["links"],
    async post({ tx }, docs, sign) {
        const rows = flatMapped(docs, doc =>
            linksOf(doc).map(targetId => [targetId, doc.id, doc.kind]),
        );
        if (sign > 0) return tx.runValues("INSERT INTO links", rows);
        for (const row of rows) {
            await tx.run(
                "DELETE FROM links WHERE targetId = ? AND documentId = ?",
                row.slice(0, 2),
            );
        }
    },
};
