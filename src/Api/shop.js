import { openBooks } from "../Database/books.js";
import { dayOf } from "../Rules/dates.js";
import { can, reaches } from "../Rules/business/roles.js";
import { madeBy } from "../Rules/records/stamp.js";
import { openClock } from "../Sync/clock.js";
import { createSync } from "../Sync/engine.js";
import { openCounter } from "./counter/counter.js";
import { restateCrossings } from "./stock/restating.js";

/** One user's working copy of one business. Every other Api function takes it first. */
export const openShop = async ({
    driver,
    storage,
    client,
    userId,
    businessId,
    clock = Date.now,
    trustsClock = false,
}) => {
    const listeners = new Set();
    let sync = null;
    const emit = event => {
        if (event.type === "write") sync.afterWrite();
        for (const listener of listeners) listener(event);
    };
    const books = await openBooks(driver, emit);
    const closing = new AbortController();
    const request = config => client.request({ ...config, businessId, signal: closing.signal });
    const cursorKey = `cursor.${userId}.${businessId}`;
    const time = openClock({ books, clock, trustsClock });
    const { gzip } = client;
    sync = createSync({ books, request, gzip, storage, cursorKey, clock, time, emit });
    const [counter] = await Promise.all([openCounter({ books, storage, clock }), sync.load()]);

    const shop = {
        userId,
        businessId,
        books,
        db: books.db,
        client,
        request,
        sync,
        counter,

        get business() {
            return books.business;
        },
        /** With the rights of whoever is at the counter: ask `can`, and not the role. */
        get member() {
            return counter.member();
        },
        /** Whoever is at the counter, as `madeBy` names the maker of a record. */
        get personId() {
            return this.member?.staffId ?? userId;
        },
        /** The members and staff that this device knows, by name: `{ id, name, isStaff, gone }`. */
        get people() {
            return books.people ?? [];
        },
        /** The name of whoever made a record, if this device knows them. */
        nameOf(doc) {
            return this.people.find(({ id }) => id === madeBy(doc))?.name;
        },
        /** Every location's name is known; `locations` are the ones that this member works at. */
        get allLocations() {
            return books.locations;
        },
        get locations() {
            return books.locations.filter(one => !one.archived && reaches(this.member, one.id));
        },
        /** The business, products and contacts are here, so selling can start. */
        get ready() {
            return Boolean(books.meta.rowsReady && books.business);
        },
        get historyReady() {
            return books.meta.historyReady === true;
        },

        can(permission) {
            return this.member !== null && can(this.member, permission, books.business);
        },

        today: () => dayOf(time.read(), books.business.timeZone),

        now: time.next,

        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        async close() {
            sync.stop();
            listeners.clear();
            closing.abort();
            await sync.exclusively(books.db.close);
        },
    };
    sync.whenSynced(() => restateCrossings(shop));
    return shop;
};
