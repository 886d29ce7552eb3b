const CHECK_EVERY_MS = 6 * 3_600_000;

const switchTo = worker => {
    navigator.serviceWorker.addEventListener("controllerchange", () => window.location.reload());
    worker.postMessage("take over");
};

/** Calls `listener(update)` when a new version has been downloaded. Returns a function that stops watching. */
export const onUpdate = listener => {
    const stopping = new AbortController();
    const { signal } = stopping;
    navigator.serviceWorker?.ready.then(registration => {
        if (signal.aborted) return;
        const offer = () => registration.waiting && listener(() => switchTo(registration.waiting));
        const follow = () =>
            registration.installing?.addEventListener("statechange", offer, { signal });
        registration.addEventListener("updatefound", follow, { signal });
        follow();
        offer();
        // A till may stay open for days, and browsers look for an update only on loading.
        const timer = setInterval(() => registration.update().catch(() => {}), CHECK_EVERY_MS);
        signal.addEventListener("abort", () => clearInterval(timer));
    });
    return () => stopping.abort();
};

/** Whether the browser has promised not to clear this site's data when it runs short of space. */
export const isStorageKept = () => navigator.storage.persisted();
