/** SQL for the kind of record that shows a photo, or null if none does. */
export const PHOTO_USE = `coalesce(
    (SELECT 'product' FROM products WHERE body ->> 'photoId' = +photos.id),
    (SELECT 'expense' FROM expenses WHERE body ->> 'photoId' = +photos.id),
    (SELECT 'delivery' FROM documents INDEXED BY documentsByPhoto
        WHERE kind = 'delivery' AND body ->> 'photoId' = +photos.id))`;

/** Drops the photos that nothing shows. Those with an id from `keepFrom` on may be on an open form. */
export const dropUnusedPhotos = (db, keepFrom) =>
    db.run(
        `DELETE FROM photos WHERE (id < ? OR unsent = 0) AND ${PHOTO_USE} IS NULL
            AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(body, photos.id))
            AND NOT EXISTS (SELECT 1 FROM outbox WHERE remark = 'held' AND instr(payload, photos.id))`,
        [keepFrom],
    );
