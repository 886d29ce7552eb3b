// A mark names one state of a business on the server: "version.proof". The proof belongs to the very
// writing of that version's last record, so a server that has gone back in time cannot match it.

const MARK = String.raw`(\d{1,15})\.[\w-]{0,12}`;

export const MARK_PATTERN = new RegExp(`^${MARK}$`);

export const versionOf = mark => Number.parseInt(mark, 10);

export const CURSOR_PATTERN = new RegExp(
    String.raw`^(\w{1,12})\.(\d{1,15})\.(\d{1,15})\.(${MARK})$`,
);

/**
 * Where a device stands: the `scope` of what its member is sent, the versions up to which it has
 * `rows` and `documents`, and the `mark` of the last state that it has heard of.
 */
export const writeCursor = ({ scope, rows, documents, mark }) =>
    [scope, rows, documents, mark].join(".");

export const readCursor = text => {
    const [, scope, rows, documents, mark] = CURSOR_PATTERN.exec(text);
    return { scope, rows: Number(rows), documents: Number(documents), mark };
};

/** A device keeps one mark for each doubling of distance, so there are never more than these. */
export const MOST_MARKS = 64;

/** The most runs of versions that a pull can be asked to leave out. */
export const MOST_RUNS = 20;

export const RUNS_PATTERN = new RegExp(String.raw`^(\d{1,15}-\d{1,15}(_|$)){1,${MOST_RUNS}}$`);

/** A run `[after, upTo]` holds the versions above the first, up to the second. */
export const writeRuns = runs => runs.map(run => run.join("-")).join("_") || undefined;

export const readRuns = (text = "") =>
    [...text.matchAll(/(\d+)-(\d+)/g)].map(([, after, upTo]) => [Number(after), Number(upTo)]);
