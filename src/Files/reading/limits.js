export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
    rows: 100_000,
    fileBytes: 30 * MEGABYTE,
    unpackedBytes: 150 * MEGABYTE,
    columns: 500,
    cells: 4_000_000,
    characters: 30_000_000,
    // Titles and the header lie within this many filled rows of the top.
    headerRows: 50,
};
