const SLICE_MS = 300;
const FEWEST = 100;
const FIRST = 500;

/** Splits long writes into transactions of about SLICE_MS on this device. The till goes between. */
export const slicerFor = store => ({
    /** How many records one transaction takes, judging by the last. */
    size: FIRST,

    /** Calls `work(change, start, end)` for each slice of `count` records, and once for none. */
    async write(count, work) {
        let end = 0;
        do {
            const start = end;
            // Equal slices, so that no transaction is spent on a short remainder.
            const left = count - start;
            end += Math.ceil(left / Math.max(1, Math.round(left / this.size)));
            await store.db.whenIdle();
            const began = Date.now();
            await store.change(change => work(change, start, end));
            const fitting = ((end - start) * SLICE_MS) / Math.max(1, Date.now() - began);
            this.size = Math.round(Math.max(FEWEST, Math.min(fitting, 4 * this.size)));
        } while (end < count);
    },
});
