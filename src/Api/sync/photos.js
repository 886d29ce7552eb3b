import { newId } from "../../Rules/ids.js";

/** Keeps a base64 JPEG for a "product" or an "expense", and returns the id to save on that row. */
export const addPhoto = async (shop, { owner, data }) => {
    const id = newId(shop.now());
    await shop.db.run("INSERT INTO photos VALUES (?, ?, 1, ?)", [id, owner, data]);
    return id;
};

/** A photo as base64. One taken on another device is fetched the first time that it is wanted. */
export const getPhoto = async (shop, id) => {
    const stored = await shop.db.get("SELECT data FROM photos WHERE id = ?", [id]);
    if (stored) return stored.data;
    const { data } = await shop.request({ url: `/photos/${id}` });
    await shop.db.run("INSERT OR IGNORE INTO photos VALUES (?, NULL, 0, ?)", [id, data]);
    return data;
};
