const SLICE_MS = 300;
const FEWEST = 100;
const FIRST = 500;

/**
 * Returns a function that writes `count` records through `write(change, start, end)`, in as many
 * transactions as keep each near SLICE_MS on this device. The till goes first between them.
 */
export const slicerFor = store => {
    let size = FIRST;
    return async (count, write) => {
        let end = 0;
        do {
            const start = end;
            end = Math.min(count, start + size);
            await store.db.whenIdle();
            const began = Date.now();
            await store.change(change => write(change, start, end));
            const fitting = ((end - start) * SLICE_MS) / Math.max(1, Date.now() - began);
            size = Math.round(Math.max(FEWEST, Math.min(fitting, 4 * size)));
        } while (end < count);
    };
};
