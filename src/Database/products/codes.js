import { IN_LIST, list } from "../connection.js";

/** SQL for "this product has the code whose key is the parameter". */
export const WITH_CODE = "products.key IN (SELECT productKey FROM productCodes WHERE code = ?)";

/** Maps each of these keys that is in use to the ids of the products that have it. */
export const codeOwners = async (db, keys) => {
    const found = await db.all(
        `SELECT code, json_group_array(id) AS ids FROM productCodes
        CROSS JOIN products ON key = productKey WHERE code ${IN_LIST} GROUP BY code`,
        [list(keys)],
    );
    return new Map(found.map(({ code, ids }) => [code, JSON.parse(ids)]));
};
