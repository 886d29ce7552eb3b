export default [
    // A list for one branch or person passes over everyone else's documents without reading them.
    "DROP INDEX documentsByKind",
    `CREATE INDEX documentsByKind ON documents
        (kind, date, at, key, locationId, coalesce(staffId, userId))`,
];
