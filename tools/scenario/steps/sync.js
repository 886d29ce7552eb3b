import {
    changeMember,
    inviteMember,
    listMembers,
    removeMember,
    setPlan,
} from "../../../src/Api/business/team.js";
import { acceptInvite } from "../../../src/Api/signIn/users.js";
import { acceptAllHeld, countForReview } from "../../../src/Api/sync/review.js";
import { syncOrThrow, syncUntilSignalDrops } from "../../nodeDevice.js";
import { pick } from "../parts.js";

/** The device that the step names if it is the owner's, or else one that is. */
const ownersDevice = ({ shop, devices, team }) =>
    [shop, ...devices, team.owner].find(one => one.can("manageBusiness"));

/** A removed member comes back by a new invite, and their wiped device starts empty. */
const takeBack = async (here, shop, access) => {
    const { role = shop.member.role, locationIds = shop.member.locationIds } = access;
    const { email, client } = shop.account;
    const { token } = await inviteMember(ownersDevice(here), { email, role, locationIds });
    await acceptInvite(client, { token });
    // A device that has not heard of the removal carries on, with all its unsent work.
    await syncOrThrow(shop);
    if (shop.sync.status.handedIn) await here.replaceDevice(shop);
};

export const actions = {
    async plan(here, { plan }) {
        await setPlan(ownersDevice(here), plan);
        if (ownersDevice(here) !== here.shop) await syncOrThrow(here.shop);
    },

    sync({ shop, team, devices }, { on, pulls }) {
        if (pulls !== undefined) return syncUntilSignalDrops(shop, pulls);
        return on ? syncOrThrow(shop) : team.syncAll(devices);
    },

    async access(here, { device, role, locations, removed }) {
        const owner = ownersDevice(here);
        const theirs = here.deviceNamed(device);
        const { id } = (await listMembers(owner)).find(one => one.userId === theirs.userId) ?? {};
        const locationIds = locations?.map(here.team.locationId);
        if (!id) return removed || takeBack(here, theirs, { role, locationIds });
        if (role || locations) await changeMember(owner, { id, role, locationIds });
        if (removed) await removeMember(owner, id);
    },

    accept: here => acceptAllHeld(ownersDevice(here)),
};

export const reads = {
    outbox: ({ shop }) => pick(shop.sync.status, ["pending", "refused"]),

    review: here => countForReview(ownersDevice(here)),
};
