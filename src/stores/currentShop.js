import { openShop } from "../Api/shop";
import { queryClient, refreshQueries } from "./queries";
import { fileNameOf, noteFile, remember, useSession } from "./session";
import { openFile, storageOf } from "./shopFiles";

let stopListening = () => {};

const mirror = (shop, name, status = shop.sync.status) => {
    const { business, member, historyReady, ready } = shop;
    const outline =
        ready && JSON.stringify([business, member, shop.allLocations, historyReady, shop.today()]);
    useSession.setState({ shop, ready, outline, status: { ...status } });
    const facts = {
        name: business?.name,
        role: member?.role,
        waiting: status.pending + status.refused,
    };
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
    await shop.close();
};

/** Needs no connection. A failure is left in the session, for the screen that explains it. */
export const openCurrentShop = async businessId => {
    await Promise.all([remember({ businessId }), closeCurrentShop()]);
    const { user, client } = useSession.getState();
    const name = fileNameOf(user.id, businessId);
    const { locationId, files } = useSession.getState();
    await remember({ locationId: locationId ?? files[name]?.locationId ?? null });
    let driver;
    try {
        driver = await openFile(name);
        await noteFile(name, { userId: user.id, email: user.email, businessId });
        const shop = await openShop({
            driver,
            storage: storageOf(name),
            client: client.forUser(user.id),
            userId: user.id,
            businessId,
        });
        stopListening = shop.subscribe(event => {
            // The pages of a first sync would keep the screen reading, so only its end counts.
            if (event.type === (shop.historyReady ? "change" : "write")) refreshQueries();
            if (event.type === "change" || event.type === "status")
                mirror(shop, name, event.status);
        });
        mirror(shop, name);
        shop.sync.start();
    } catch (failure) {
        useSession.setState({ failure });
        await driver?.close();
    }
};
