const letters = n =>
    (n > 26 ? letters(Math.floor((n - 1) / 26)) : "") + String.fromCharCode(65 + ((n - 1) % 26));

/**
 * The start of a device's sale numbers: A, B, … AA. A restore turns the counter back, so prefixes
 * given after one also carry its epoch.
 */
export const claimDevicePrefix = async (vault, businessId) => {
    const epoch = await vault.epoch();
    const { devices } = await vault.db
        .updateTable("businesses")
        .set(eb => ({ devices: eb("devices", "+", 1) }))
        .where("id", "=", businessId)
        .returning("devices")
        .executeTakeFirstOrThrow();
    return epoch ? `${epoch}.${letters(devices)}` : letters(devices);
};
