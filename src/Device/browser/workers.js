let spare = null;

const startWorker = () => {
    const worker = new Worker(new URL("./sqliteWorker.js", import.meta.url), { type: "module" });
    const failure = new Promise(resolve => {
        worker.onerror = event => resolve(new Error(event.message ?? "SQLite did not load."));
    });
    return { worker, failure };
};

/** Resolves once the worker's thread is running, which takes this thread to start, or has failed. */
export const startSpareWorker = () =>
    new Promise(resolve => {
        spare = startWorker();
        spare.worker.addEventListener("message", resolve, { once: true });
        spare.failure.then(resolve);
    });

/** A SQLite `worker` of the caller's own. `failure` resolves to an error if it cannot start. */
export const takeWorker = () => {
    const taken = spare ?? startWorker();
    spare = null;
    return taken;
};
