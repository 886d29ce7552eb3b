let spare = null;

const startWorker = () => {
    const worker = new Worker(new URL("./sqliteWorker.js", import.meta.url), { type: "module" });
    const failure = new Promise(resolve => {
        worker.onerror = event => resolve(new Error(event.message ?? "SQLite did not load."));
    });
    return { worker, failure };
};

export const startSpareWorker = () => (spare = startWorker());

/** A SQLite `worker` of the caller's own. `failure` resolves to an error if it cannot start. */
export const takeWorker = () => {
    const taken = spare ?? startWorker();
    spare = null;
    return taken;
};
