import { notifyManager, QueryClient } from "@tanstack/react-query";

// The default is a timer, which lets a frame go by between an answer and its drawing.
notifyManager.setScheduler(queueMicrotask);

// The data is on the device: it needs no network, and is read again rather than kept.
export const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: "always", retry: false, gcTime: 0 } },
});

const outdated = new Set();
let refreshing = false;

/** Reads what is on screen again. Changes that arrive meanwhile share one further round. */
export const refreshQueries = async () => {
    for (const query of queryClient.getQueryCache().getAll()) outdated.add(query);
    if (refreshing) return;
    refreshing = true;
    while (outdated.size > 0) {
        // A save often leads to another screen, and then the one that it leaves need not read.
        await new Promise(resolve => setTimeout(resolve));
        const round = new Set(outdated);
        outdated.clear();
        const filter = { predicate: query => round.has(query) };
        // A first read under way would be reused, though it may have missed the change.
        await queryClient.cancelQueries(filter);
        await queryClient.invalidateQueries(filter);
    }
    refreshing = false;
};
