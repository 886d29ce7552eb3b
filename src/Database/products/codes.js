/** SQL for "this product has the code whose key is the parameter". */
export const WITH_CODE = "products.key IN (SELECT productKey FROM productCodes WHERE code = ?)";

/** The product, other than `exceptId`, that has the code with this key. */
export const codeOwner = async (db, key, exceptId = "") => {
    const sql = `SELECT body FROM products WHERE ${WITH_CODE} AND id <> ?`;
    const stored = await db.get(sql, [key, exceptId]);
    return stored ? JSON.parse(stored.body) : null;
};
