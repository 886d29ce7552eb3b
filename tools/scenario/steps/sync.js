import {
    changeMember,
    listMembers,
    removeMember,
    setPlan,
} from "../../../src/Api/business/team.js";
import { acceptAllHeld, countForReview } from "../../../src/Api/sync/review.js";
import { syncOrThrow, syncUntilSignalDrops } from "../../nodeDevice.js";
import { pick } from "../parts.js";

/** The device that the step names if it is the owner's, or else one that is. */
const ownersDevice = ({ shop, devices, team }) =>
    [shop, ...devices, team.owner].find(one => one.can("manageBusiness"));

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
        const { userId } = here.deviceNamed(device);
        const { id } = (await listMembers(owner)).find(member => member.userId === userId);
        const locationIds = locations?.map(here.team.locationId);
        if (role || locations) await changeMember(owner, { id, role, locationIds });
        if (removed) await removeMember(owner, id);
    },

    accept: here => acceptAllHeld(ownersDevice(here)),
};

export const reads = {
    outbox: ({ shop }) => pick(shop.sync.status, ["pending", "refused"]),

    review: here => countForReview(ownersDevice(here)),
};
