import { randomBytes } from "node:crypto";
import path from "node:path";
import { acceptInvite, createBusiness, register } from "../src/Api/signIn/users.js";
import { saveLocation } from "../src/Api/business/business.js";
import { inviteMember, setPlan } from "../src/Api/business/team.js";
import { nodeClient, openNodeDevice, syncOrThrow } from "./nodeDevice.js";

const BUSINESS = {
    name: "Corner Store",
    currency: "USD",
    taxRate: 0,
    country: "US",
    timeZone: "UTC",
    plan: "pro",
    locations: ["Main"],
};

/**
 * Sets a business up on a running server as its people would, and gives its devices. With a
 * `folder` they keep their databases there; `credentialsOf(role)` chooses the sign-ins. Devices
 * that are given a `clock(shop)` trust it over the server's, unless `trustsClock` is false.
 */
export const openBusiness = async (serverUrl, options = {}) => {
    const { folder, clock, trustsClock = Boolean(clock), business = {} } = options;
    const { plan, locations, ...details } = { ...BUSINESS, ...business };
    const credentialsOf =
        options.credentialsOf ??
        (role => ({
            email: `${role}-${randomBytes(4).toString("hex")}@example.com`,
            password: randomBytes(9).toString("base64url"),
        }));
    const devices = [];
    const accounts = [];
    let opened = 0;

    const signUp = async role => {
        const credentials = credentialsOf(role);
        const client = nodeClient(serverUrl);
        const { id: userId } = await register(client, credentials);
        accounts.push({ role, ...credentials, client, userId });
        return accounts.at(-1);
    };

    const first = await signUp("owner");
    const businessId = await createBusiness(first.client, {
        ...details,
        locationName: locations[0],
    });

    /** A further device, signed in and synced, for one of `accounts`. */
    const addDevice = async account => {
        const { client, userId } = account;
        const file = folder && path.join(folder, `${businessId}-${opened++}.db`);
        let shop = null;
        const own = { clock: clock && (() => clock(shop)), trustsClock, path: file };
        shop = await openNodeDevice({ client, userId, businessId, ...own });
        devices.push(Object.assign(shop, { account }));
        await syncOrThrow(shop);
        return shop;
    };

    let owner = await addDevice(first);
    if (plan !== "free") await setPlan(owner, plan);
    for (const name of locations.slice(1)) await saveLocation(owner, { name });
    await syncOrThrow(owner);
    const locationId = name => owner.allLocations.find(location => location.name === name).id;

    return {
        businessId,
        get owner() {
            return owner;
        },
        accounts,
        devices,
        locationId,
        addDevice,

        /** Closes a device for good, and gives its member an empty one. */
        async replaceDevice(lost) {
            devices.splice(devices.indexOf(lost), 1);
            await lost.close();
            const shop = await addDevice(lost.account);
            if (lost === owner) owner = shop;
            return shop;
        },

        /** A new member's device. They work at the named locations, or at all of them. */
        async addMember(role, names = locations) {
            const account = await signUp(role);
            const invite = { email: account.email, role, locationIds: names.map(locationId) };
            await acceptInvite(account.client, {
                token: (await inviteMember(owner, invite)).token,
            });
            return addDevice(account);
        },

        /** Syncs the devices in turn until nothing changes. */
        async syncAll(shops = devices) {
            let changed;
            const stops = shops.map(shop =>
                shop.subscribe(({ type }) => (changed ||= type === "change")),
            );
            do {
                changed = false;
                for (const shop of shops) await syncOrThrow(shop);
            } while (changed);
            for (const stop of stops) stop();
        },

        close: () => Promise.all(devices.map(shop => shop.close())),
    };
};
