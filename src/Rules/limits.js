/** Sizes past which input is refused. Each is well above what a shop really brings. */
export const LIMITS = {
    amount: 10 ** 13,
    qty: 10 ** 11,
    lines: 2000,
    batchesPerLine: 200,
    billsPerEntry: 10_000,
    namedOptions: 50,
    termsDays: 3650,
    name: 120,
    code: 80,
    text: 500,
    notes: 2000,
    importChunk: 500,
    pushItems: 1000,
    pushCharacters: 1_000_000,
};

/** Records in a page of a pull. Large records fill a page sooner, at `bytesEach` on average. */
export const PULL_PAGE = { fewest: 50, most: 2500, bytesEach: 1200 };
