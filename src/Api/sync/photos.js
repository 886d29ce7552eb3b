import { newId } from "../../Rules/ids.js";
import { heardVersion } from "../../Sync/channel.js";

/** Keeps a base64 JPEG for a "product", an "expense" or a "delivery", and returns the id to save there. */
export const addPhoto = async (shop, { owner, data }) => {
    const id = newId(shop.now());
    await shop.db.run("INSERT INTO photos VALUES (?, ?, 1, ?, 0)", [id, owner, data]);
    return id;
};

/** A photo as base64. One taken on another device is fetched the first time that it is wanted. */
export const getPhoto = async (shop, id) => {
    const stored = await shop.db.get("SELECT data FROM photos WHERE id = ?", [id]);
    if (stored) return stored.data;
    const { data } = await shop.request({ url: `/photos/${id}` });
    await shop.db.run("INSERT OR IGNORE INTO photos VALUES (?, NULL, 0, ?, ?)", [
        id,
        data,
        heardVersion(shop.books.meta),
    ]);
    return data;
};
