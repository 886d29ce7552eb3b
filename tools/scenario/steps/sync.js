import { setPlan } from "../../../src/Api/business/team.js";
import { syncOrThrow } from "../../nodeDevice.js";
import { pick } from "../parts.js";

export const actions = {
    plan: ({ shop }, step) => setPlan(shop, step.plan),

    sync: ({ shop, team, devices }, step) => (step.on ? syncOrThrow(shop) : team.syncAll(devices)),
};

export const reads = {
    outbox: ({ shop }) => pick(shop.sync.status, ["pending", "refused"]),
};
