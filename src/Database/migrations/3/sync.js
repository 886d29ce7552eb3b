import { prefixFrom } from "../../../Rules/ids.js";
import { readMeta, writeMeta } from "../../meta.js";

/** An old prefix has no random part, so another device may have it too. The counters carry on. */
const renewPrefix = async tx => {
    const { prefix } = await readMeta(tx);
    if (prefix) await writeMeta(tx, { prefix: prefixFrom(prefix), formerPrefix: prefix });
};

const byPhoto = (table, where) =>
    `CREATE INDEX ${table}ByPhoto ON ${table} (body ->> 'photoId') WHERE ${where}`;

export default [
    "ALTER TABLE outbox ADD COLUMN remark TEXT",
    "CREATE INDEX outboxByRemark ON outbox (remark) WHERE remark IS NOT NULL",
    "ALTER TABLE outbox ADD COLUMN isSame INTEGER NOT NULL DEFAULT 0",
    // Money that was refused for lack of access now goes to the owner for review.
    "UPDATE outbox SET state = 'pending' WHERE state = 'refused' AND lastError ->> 'status' = 403",

    // `version` is the server's at a time when it had the photo.
    "ALTER TABLE photos ADD COLUMN version INTEGER NOT NULL DEFAULT 0",
    byPhoto("products", "body ->> 'photoId' IS NOT NULL"),
    byPhoto("expenses", "body ->> 'photoId' IS NOT NULL"),
    byPhoto("documents", "kind = 'delivery'"),

    // An old cursor proves nothing, so the file gets a mark that no server knows, and compares everything.
    `INSERT INTO meta SELECT 'marks', '["1."]' FROM meta WHERE name = 'member'`,
    "DELETE FROM meta WHERE name IN ('epoch', 'generation')",
    renewPrefix,
];
