import { LRUCache } from "lru-cache";

/**
 * The server's time for each business. `hear()` gives every record from a fast clock a moment of its
 * own, so that a device's records keep their order, and `now()` is never before one of those.
 */
export const businessTime = (clock = Date.now) => {
    const lastHeard = new LRUCache({ max: 10_000 });
    return businessId => {
        const now = () => Math.max(clock(), lastHeard.get(businessId) ?? 0);
        const hear = () => {
            const at = Math.max(clock(), (lastHeard.get(businessId) ?? 0) + 1);
            lastHeard.set(businessId, at);
            return at;
        };
        return { now, hear };
    };
};
