import { keyNameOf } from "../keyName";

const LAST_NAME = "sqlite name";
const UNCLAIMED_MS = 10_000;

let spare = null;

export const folderOf = name => `sqlite-${encodeURIComponent(name)}`;

const startWorker = () => {
    const worker = new Worker(new URL("./sqliteWorker.js", import.meta.url));
    const failure = new Promise(resolve => {
        worker.onerror = event => resolve(new Error(event.message ?? "SQLite did not load."));
    });
    return { worker, failure };
};

/** Lets go of the files that the spare worker holds or waits for. */
export const dropSpareWorker = () => {
    spare?.worker.terminate();
    spare = null;
};

/** Starts a worker that opens the database which was open when the page was left, since that is wanted next. */
export const startSpareWorker = () => {
    const name = localStorage.getItem(LAST_NAME);
    spare = { ...startWorker(), name };
    if (!name) return;
    spare.worker.postMessage({ expected: { folder: folderOf(name), secret: keyNameOf(name) } });
    setTimeout(dropSpareWorker, UNCLAIMED_MS);
};

/**
 * A SQLite `worker` for the database of that `name`, which the caller must `stop`. `failure` resolves
 * to an error if it cannot start.
 */
export const takeWorker = name => {
    if (spare?.name && spare.name !== name) dropSpareWorker();
    const { worker, failure } = spare ?? startWorker();
    spare = null;
    localStorage.setItem(LAST_NAME, name);
    const stop = () => {
        worker.terminate();
        if (localStorage.getItem(LAST_NAME) === name) localStorage.removeItem(LAST_NAME);
    };
    return { worker, failure, stop };
};
