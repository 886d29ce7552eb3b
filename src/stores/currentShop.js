import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { isDamage, rescueUnsent } from "../Api/rescue";
import { openShop } from "../Api/shop";
import { readHomeAhead } from "./homeReads";
import { queryClient, refreshQueries } from "./queries";
import { forgetReadAhead } from "./readAhead";
import { fileNameOf, noteFile, remember, useSession } from "./session";
import { openFile, storageOf, wipeFile } from "./shopFiles";

/** Opening, closing and wiping a database never overlap. */
export const inTurn = pLimit(1);

const HAND_IN_MS = 10_000;

const HOME_FIRST_MS = 300;

/** A shop that is ready draws Home before it turns to the server, whose answers would hold that up. */
export const afterHome = async () =>
    useSession.getState().ready && new Promise(resolve => setTimeout(resolve, HOME_FIRST_MS));

let stopListening = () => {};

const mirror = (shop, name, status = shop.sync.status) => {
    const { business, member, historyReady } = shop;
    const removed = status.access === "removed";
    const ready = shop.ready && !removed;
    const outline =
        ready &&
        JSON.stringify([
            business,
            member,
            shop.allLocations,
            shop.people,
            historyReady,
            shop.today(),
        ]);
    useSession.setState({ shop, fileName: name, ready, outline, status: { ...status } });
    const { user } = useSession.getState();
    // On a new server the file becomes this user's only once that server has taken them as its member.
    const stranded = Boolean(member) && member.userId !== shop.userId;
    const facts = {
        userId: member?.userId ?? shop.userId,
        ...(!stranded && user?.id === shop.userId && { proof: user.proof }),
        name: business?.name,
        role: member?.role,
        removed,
        waiting: status.pending + status.refused,
    };
    const handedOver = shop.counter.isHandedOver;
    if (handedOver !== useSession.getState().handedOver) remember({ handedOver });
    const noted = useSession.getState().files[name];
    if (Object.keys(facts).some(key => facts[key] !== noted[key])) noteFile(name, facts);
};

export const closeCurrentShop = async () => {
    const { shop } = useSession.getState();
    useSession.setState({ shop: null, ready: false, failure: null });
    if (!shop) return;
    stopListening();
    shop.sync.stop();
    queryClient.clear();
    forgetReadAhead();
    await shop.close();
};

const shopOn = (driver, name) => {
    const { user, client, files } = useSession.getState();
    const who = {
        userId: user.id,
        businessId: files[name].businessId,
        client: client.forUser(user.id),
    };
    return openShop({ driver, storage: storageOf(name), ...who });
};

/** The next opening starts an empty database, and rescues what it can from this one. */
const setAside = name => {
    const { setAside: copies = 0, waiting = 0 } = useSession.getState().files[name];
    return noteFile(name, { setAside: copies + 1, toRescue: waiting });
};

const rescue = async (shop, name) => {
    const { setAside: copies, toRescue } = useSession.getState().files[name];
    const damaged = await openFile(name, copies - 1).catch(error =>
        isDamage(error) ? null : Promise.reject(error),
    );
    const saved = damaged ? await rescueUnsent(shop, damaged).finally(damaged.close) : 0;
    await noteFile(name, {
        toRescue: null,
        repair: { saved, lost: Math.max(0, toRescue - saved) },
    });
};

/** Damage may show only when its page is read, long after opening. */
const watched = (driver, onDamage) => {
    const watch = method => (sql, params) =>
        method(sql, params).catch(error => {
            if (isDamage(error)) onDamage();
            throw error;
        });
    return { ...driver, all: watch(driver.all), run: watch(driver.run) };
};

const start = async name => {
    const driver = await openFile(name);
    let shop;
    const repair = () =>
        inTurn(async () => {
            if (!shop || useSession.getState().shop !== shop) return;
            await closeCurrentShop();
            await setAside(name);
            await openCurrentShop(shop.businessId);
        });
    try {
        shop = await shopOn(watched(driver, repair), name);
        if (Number.isInteger(useSession.getState().files[name].toRescue)) await rescue(shop, name);
    } catch (error) {
        await driver.close();
        throw error;
    }
    stopListening = shop.subscribe(event => {
        if (event.type === "change") forgetReadAhead();
        // The pages of a first sync would keep the screen reading, so only its end counts.
        if (event.type === (shop.historyReady ? "change" : "write")) refreshQueries();
        if (event.type === "change" || event.type === "status") mirror(shop, name, event.status);
    });
    await readHomeAhead(shop);
    mirror(shop, name);
    afterHome().then(() => useSession.getState().shop === shop && shop.sync.start());
};

/** Needs no connection. A failure is left in the session, for the screen that explains it. */
export const openCurrentShop = async businessId => {
    const { user, files, locationId } = useSession.getState();
    const name = fileNameOf(user, businessId);
    await Promise.all([
        remember({ businessId, locationId: locationId ?? files[name]?.locationId ?? null }),
        closeCurrentShop(),
    ]);
    try {
        await noteFile(name, {
            userId: files[name]?.userId ?? user.id,
            email: user.email,
            businessId,
        });
        await start(name).catch(async error => {
            if (!isDamage(error)) throw error;
            await setAside(name);
            await start(name);
        });
    } catch (failure) {
        useSession.setState({ failure });
    }
};

/** Sends a removed member's outbox for the owner's review, and once that is done wipes their shop. */
export const handIn = async name => {
    const shop = await shopOn(await openFile(name), name);
    // Other shops wait for their turn meanwhile, so a stalled link is left for the next try.
    await pTimeout(shop.sync.run(), { milliseconds: HAND_IN_MS, message: false });
    await shop.close();
    if (shop.sync.status.handedIn) await wipeFile(name);
};
