import { editable } from "../tables.js";

export default [
    editable("staff"),
    "ALTER TABLE documents ADD COLUMN staffId TEXT",
    "ALTER TABLE documents ADD COLUMN enteredAt INTEGER",
    // Activity and a close of the till go by when a record was made, whatever date it was given.
    "DROP INDEX documentsByTime",
    `CREATE INDEX documentsByTime ON documents
        (coalesce(enteredAt, at), kind, coalesce(staffId, userId)) WHERE kind <> 'partial'`,
];
