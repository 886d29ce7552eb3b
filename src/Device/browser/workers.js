const LAST_FOLDER = "sqlite folder";
const SLOW_START_MS = 1000;
const UNCLAIMED_MS = 10_000;

let spare = null;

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

/**
 * Starts a worker on the files that were open when the page was left, since those are wanted next.
 * Resolves once its thread is running, has failed, or is slow to come.
 */
export const startSpareWorker = () => {
    const folder = localStorage.getItem(LAST_FOLDER);
    spare = { ...startWorker(), folder };
    if (folder) {
        spare.worker.postMessage({ expected: folder });
        setTimeout(dropSpareWorker, UNCLAIMED_MS);
    }
    return new Promise(resolve => {
        spare.worker.addEventListener("message", resolve, { once: true });
        spare.failure.then(resolve);
        setTimeout(resolve, SLOW_START_MS);
    });
};

/**
 * A SQLite `worker` for one `folder`, which the caller must `stop`. `failure` resolves to an error if
 * it cannot start.
 */
export const takeWorker = folder => {
    if (spare?.folder && spare.folder !== folder) dropSpareWorker();
    const { worker, failure } = spare ?? startWorker();
    spare = null;
    localStorage.setItem(LAST_FOLDER, folder);
    const stop = () => {
        worker.terminate();
        if (localStorage.getItem(LAST_FOLDER) === folder) localStorage.removeItem(LAST_FOLDER);
    };
    return { worker, failure, stop };
};
