import { prepared } from "../storage/prepared.js";

const CHUNK = 250;

const insertDocuments = prepared((trx, businessId, tuples) =>
    trx
        .insertInto("documents")
        .values(
            tuples.map(([version, id, at, sealed]) => ({ businessId, version, id, at, sealed })),
        ),
);

/** The documents that a transaction adds. Given a sealing `thread`, each full chunk is sealed there meanwhile. */
export const openNewDocuments = ({ trx, keys, businessId, thread }) => {
    const chunks = [];

    return {
        add(version, { id, at }, text) {
            if (chunks.length === 0 || chunks.at(-1).texts.length === CHUNK) {
                chunks.push({ columns: [], texts: [], sealing: null });
            }
            const chunk = chunks.at(-1);
            chunk.columns.push([version, id, at]);
            if (chunk.texts.push(text) < CHUNK || !thread) return;
            chunk.sealing = thread.sealAll(keys, chunk.texts);
            // Its failure is met by `save`, unless the transaction has failed before that.
            chunk.sealing.catch(() => {});
        },

        async save() {
            for (const { columns, texts, sealing } of chunks) {
                const sealed = (await sealing) ?? texts.map(keys.seal);
                const tuples = columns.map((own, n) => [...own, sealed[n]]);
                await insertDocuments(trx, businessId, tuples);
            }
        },
    };
};
