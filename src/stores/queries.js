import { QueryClient } from "@tanstack/react-query";

// The data is on the device: it needs no network, and is read again rather than kept.
export const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: "always", retry: false, gcTime: 0 } },
});

let refreshing = false;
let changed = false;

/** Reads what is on screen again. Changes that arrive meanwhile share one further round. */
export const refreshQueries = async () => {
    changed = true;
    if (refreshing) return;
    refreshing = true;
    while (changed) {
        changed = false;
        // A first read under way would be reused, though it may have missed the change.
        await queryClient.cancelQueries();
        await queryClient.invalidateQueries();
    }
    refreshing = false;
};
