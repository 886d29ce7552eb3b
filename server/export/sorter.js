import { slicesOf } from "../../src/Rules/lists.js";

const RUN = 5000;
const PIECE = 250;

/**
 * Sorts more records than memory should hold, through scratch `texts`. They are set aside in sorted
 * pieces. Read back in the order of their first records, few of those overlap at any one time.
 * `keyOf(record)` is as much of one as `compare` needs.
 */
export const openSorter = (texts, compare, keyOf) => {
    const pieces = [];
    let run = [];
    const setAside = () => {
        run.sort(compare);
        for (const piece of slicesOf(run, PIECE)) {
            pieces.push({ first: keyOf(piece[0]), place: texts.append(JSON.stringify(piece)) });
        }
        run = [];
    };

    return {
        add(record) {
            if (run.push(record) === RUN) setAside();
        },

        /** Pages of all the records, in order. */
        *pages() {
            setAside();
            pieces.sort((a, b) => compare(a.first, b.first));
            let waiting = [];
            for (const [n, { place }] of pieces.entries()) {
                waiting = waiting.concat(JSON.parse(texts.read(place))).sort(compare);
                const next = pieces[n + 1]?.first;
                const end = next ? waiting.findIndex(record => compare(record, next) >= 0) : -1;
                yield waiting.splice(0, end < 0 ? waiting.length : end);
            }
        },
    };
};
