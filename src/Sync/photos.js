import { PHOTO_USE } from "../Database/sync/photos.js";
import { heardVersion } from "./channel.js";

/** With these the server says that it will never take a photo, which then stays on this device only. */
const FINAL = ["forbidden", "notJpeg", "photoTaken", "photoTooLarge", "requestTooLarge"];

const NEXT = `SELECT id, data, ${PHOTO_USE} AS use FROM photos WHERE unsent = 1 AND use IS NOT NULL LIMIT 1`;

/** Sends the photos that a record shows, one at a time. It stops for a sync, which starts it again. */
export const sendPhotos = async ({ books, ask, pack }, isSyncing) => {
    const { db } = books;
    for (let photo = await db.get(NEXT); photo && !isSyncing(); photo = await db.get(NEXT)) {
        const { id, data, use: owner } = photo;
        const request = { ...(await pack(JSON.stringify({ data, owner }))), method: "put" };
        await ask({ ...request, url: `/photos/${id}` }).catch(error => {
            if (!error.reply || !FINAL.includes(error.code)) throw error;
        });
        const sent = "UPDATE photos SET unsent = 0, version = ? WHERE id = ?";
        await db.run(sent, [heardVersion(books.meta), id]);
    }
};
