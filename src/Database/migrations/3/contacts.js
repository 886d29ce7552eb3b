import { slicesOf } from "../../../Rules/lists.js";
import { refreshDetails } from "../../contacts/details.js";

const CONTACTS_AT_ONCE = 1000;

const searchAreas = async tx => {
    const rows = await tx.all("SELECT id FROM contacts WHERE body ->> 'area' IS NOT NULL");
    const ids = rows.map(row => row.id);
    for (const some of slicesOf(ids, CONTACTS_AT_ONCE)) await refreshDetails(tx, some);
};

export default [
    // A void or a correction now leaves its target's own day. A copy that holds only effects does not
    // say what its target was, so that is read from the target's own copy.
    `UPDATE documents SET body = json_set(documents.body,
            '$.entries[0].date', target.date, '$.entries[0].mistake', json('true'))
        FROM links CROSS JOIN documents AS target ON target.id = links.targetId
        WHERE links.kind IN ('void', 'reversal') AND documents.id = links.documentId
            AND documents.kind = 'partial' AND json_array_length(documents.body, '$.entries') > 0
            AND target.body ->> 'kind' NOT IN ('payment', 'writeOff')`,

    "DROP TABLE entries",
    `CREATE TABLE entries (contactId TEXT NOT NULL, date TEXT NOT NULL, at INTEGER NOT NULL,
        id TEXT NOT NULL, kind TEXT NOT NULL, number TEXT, amount INTEGER NOT NULL, due TEXT,
        shares TEXT, beyond INTEGER, noRecovery INTEGER, paid INTEGER, reverses TEXT, mistake INTEGER,
        PRIMARY KEY (contactId, date, at, id)) WITHOUT ROWID`,
    "CREATE INDEX entriesReversing ON entries (reverses, mistake) WHERE reverses IS NOT NULL",
    "ALTER TABLE bills ADD claimed INTEGER NOT NULL DEFAULT 0",
    `CREATE TABLE writtenOff (id TEXT PRIMARY KEY, accountId TEXT NOT NULL, open INTEGER NOT NULL)
        WITHOUT ROWID`,
    "CREATE INDEX writtenOffByAccount ON writtenOff (accountId)",
    `CREATE TABLE recoveries (accountId TEXT NOT NULL, id TEXT NOT NULL, date TEXT NOT NULL,
        amount INTEGER NOT NULL, gain INTEGER NOT NULL, locationId TEXT,
        PRIMARY KEY (accountId, id)) WITHOUT ROWID`,

    "ALTER TABLE contacts ADD area TEXT",
    "ALTER TABLE contacts ADD borrowed TEXT",
    "CREATE INDEX contactsByArea ON contacts (kind, area, archived, sortName) WHERE area IS NOT NULL",
    searchAreas,
];
