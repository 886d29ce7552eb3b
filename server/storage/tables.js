/** What a business has entered, with each table's primary key. A purge empties these. */
export const BUSINESS_TABLES = {
    rows: ["businessId", "kind", "id"],
    documents: ["businessId", "version"],
    links: ["businessId", "targetId", "documentId"],
    codes: ["businessId", "hash"],
    refusals: ["businessId", "id"],
    photos: ["businessId", "id"],
};

/** Everything that a backup holds. */
export const LASTING_TABLES = {
    users: ["id"],
    businesses: ["id"],
    memberships: ["businessId", "id"],
    ...BUSINESS_TABLES,
};

/** Rows with an `expiresAt`. No backup holds them, so a restore signs everyone out. */
export const EXPIRING_TABLES = ["sessions", "signInLinks", "attempts", "moveCodes"];

export const emptyAllTables = async trx => {
    for (const table of [...Object.keys(LASTING_TABLES), ...EXPIRING_TABLES]) {
        await trx.deleteFrom(table).execute();
    }
};
