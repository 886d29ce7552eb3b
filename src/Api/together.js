/**
 * Runs several actions in one transaction, so that all of them are written or none.
 * `work` gets a stand-in for the shop to pass to them.
 */
export const together = (shop, work) =>
    shop.books.change(
        change => {
            const books = Object.create(shop.books, {
                change: { value: action => action(change) },
            });
            return work(Object.create(shop, { books: { value: books }, db: { value: change.tx } }));
        },
        { isLocal: true },
    );

/** Runs several queries with no change between them. `work` gets a stand-in for the shop to pass to them. */
export const atOneMoment = (shop, work) =>
    shop.db.transaction(tx => {
        const db = { ...tx, transaction: inner => inner(tx) };
        return work(Object.create(shop, { db: { value: db } }));
    });
