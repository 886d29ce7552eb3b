import { openStore } from "../Database/store.js";
import { dayOf, notBefore } from "../Rules/dates.js";
import { can, reaches } from "../Rules/roles.js";
import { createSync } from "../Sync/engine.js";

/** One user's working copy of one business. Every other Api function takes it first. */
export const openShop = async ({
    driver,
    storage,
    client,
    userId,
    businessId,
    clock = Date.now,
}) => {
    const listeners = new Set();
    let sync = null;
    const emit = event => {
        if (event.type === "write") sync.afterWrite();
        for (const listener of listeners) listener(event);
    };
    const store = await openStore(driver, emit);
    const closing = new AbortController();
    const request = config => client.request({ ...config, businessId, signal: closing.signal });
    const cursorKey = `cursor.${userId}.${businessId}`;
    sync = createSync({ store, request, storage, cursorKey, clock, emit });
    await sync.load();
    let lastMoment = 0;

    return {
        userId,
        businessId,
        store,
        db: store.db,
        client,
        request,
        sync,

        get business() {
            return store.business;
        },
        get member() {
            return store.meta.member ?? null;
        },
        /** Every location's name is known; `locations` are the ones that this member works at. */
        get allLocations() {
            return store.locations;
        },
        get locations() {
            return store.locations.filter(one => !one.archived && reaches(this.member, one.id));
        },
        /** The business, products and contacts are here, so selling can start. */
        get ready() {
            return Boolean(store.meta.rowsReady && store.business);
        },
        get historyReady() {
            return store.meta.historyReady === true;
        },

        can(permission) {
            return this.member !== null && can(this.member, permission, store.business);
        },

        today: () => dayOf(clock(), store.business.timeZone),

        /** The time, nudged so that an action follows this device's last, and any stock move it has seen. */
        now() {
            const now = notBefore(clock(), (store.meta.lastMoved ?? 0) + 1);
            lastMoment = now <= lastMoment && lastMoment - now < 60_000 ? lastMoment + 1 : now;
            return lastMoment;
        },

        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        async close() {
            sync.stop();
            listeners.clear();
            closing.abort();
            await sync.exclusively(store.db.close);
        },
    };
};
