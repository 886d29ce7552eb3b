import { IN_LIST, list } from "../connection.js";

/** SQL for "this product has the code whose key is the parameter". */
export const WITH_CODE = "products.key IN (SELECT productKey FROM productCodes WHERE code = ?)";

/** The product, other than `exceptId`, that has the code with this key. */
export const codeOwner = async (db, key, exceptId = "") => {
    const sql = `SELECT body FROM products WHERE ${WITH_CODE} AND id <> ?`;
    const stored = await db.get(sql, [key, exceptId]);
    return stored ? JSON.parse(stored.body) : null;
};

/** Maps each of these keys that is in use to the ids of the products that have it. */
export const codeOwners = async (db, keys) => {
    const found = await db.all(
        `SELECT code, json_group_array(id) AS ids FROM productCodes
        CROSS JOIN products ON key = productKey WHERE code ${IN_LIST} GROUP BY code`,
        [list(keys)],
    );
    return new Map(found.map(({ code, ids }) => [code, JSON.parse(ids)]));
};
