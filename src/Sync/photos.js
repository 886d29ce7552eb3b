/** Photos go after the books, one at a time, so that they never hold up a sale. */
export const sendPhotos = async ({ books, request }) => {
    for (const { id } of await books.db.all("SELECT id FROM photos WHERE unsent = 1")) {
        const data = await books.db.get("SELECT data, owner FROM photos WHERE id = ?", [id]);
        try {
            await request({ method: "put", url: `/photos/${id}`, data });
        } catch (error) {
            // One that the server will never take stays on this device only.
            if (!error.reply || [401, 429].includes(error.status)) throw error;
        }
        await books.db.run("UPDATE photos SET unsent = 0 WHERE id = ?", [id]);
    }
};
