import { sha256 } from "js-sha256";

/**
 * The id of an imported record, from what identifies its row. The same row imported on two devices
 * gets one id, and so makes one record. The business's salt keeps the id from giving the row away.
 */
export const importedId = ({ salt }, ...parts) =>
    sha256(JSON.stringify([salt, ...parts])).slice(0, 24);

/** For a row that is added although `id` is taken. */
export const freeId = (business, id, isTaken) =>
    isTaken(id) ? freeId(business, importedId(business, id), isTaken) : id;
