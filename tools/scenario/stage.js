import { saveBusiness } from "../../src/Api/business/business.js";
import { signIn } from "../../src/Api/signIn/users.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { openBusiness } from "../team.js";
import { hostAt, startHost } from "./host.js";
import { thousandths } from "./parts.js";

const START = Date.parse("2026-03-02T09:00:00Z");

/** A story may leap past the life of a session. */
const SIGN_IN_EVERY_MS = 90 * DAY_MS;

const withIds = (names, prefix) => names?.map((name, n) => ({ id: `${prefix}${n}`, name }));

/** A scenario's server, business, devices and clock. */
export const setStage = async (scenario, { serverUrl, folder }) => {
    const {
        taxRate = 0,
        taxNumber,
        roundTo,
        methods,
        priceLevels,
        ...rest
    } = scenario.business ?? {};
    // The business is there before a story that begins earlier.
    let now = Math.min(START, Date.parse(scenario.steps[0]?.at) - 1000 || START);
    let signedInAt = now;
    const host = serverUrl ? hostAt(serverUrl) : await startHost(folder, () => now);

    const devices = new Map();
    const alerts = new Map();
    const clockErrors = new Map();
    const nameOf = shop => [...devices.keys()].find(name => devices.get(name) === shop);
    let team;

    const place = (name, shop) => {
        devices.set(name, shop);
        alerts.set(name, 0);
        shop.subscribe(({ type }) => type === "lowStock" && alerts.set(name, alerts.get(name) + 1));
    };

    const signInAgain = async () => {
        signedInAt = now;
        for (const { client, email, password } of team.accounts)
            await signIn(client, { email, password });
    };

    const close = async () => {
        await team?.close();
        await host.close();
    };

    try {
        team = await openBusiness(host.url, {
            folder,
            business: { ...rest, taxRate: thousandths(taxRate) },
            clock: shop => now + (clockErrors.size > 0 ? (clockErrors.get(nameOf(shop)) ?? 0) : 0),
            trustsClock: host.hasOwnClock === true,
        });
        await saveBusiness(team.owner, {
            ...{ taxNumber, roundTo },
            methods: withIds(methods, "m_"),
            priceLevels: withIds(priceLevels, "level"),
        });
        for (const [name, { role, locations }] of Object.entries(
            scenario.devices ?? { A: { role: "owner" } },
        )) {
            if (role !== "owner") place(name, await team.addMember(role, locations));
            else
                place(
                    name,
                    nameOf(team.owner) ? await team.addDevice(team.owner.account) : team.owner,
                );
        }
        await team.syncAll();
    } catch (error) {
        await close();
        throw error;
    }

    return {
        ...{ team, devices, alerts, close },

        async tick(at) {
            now = at ? Date.parse(at) : now + 1000;
            if (now - signedInAt > SIGN_IN_EVERY_MS) await signInAgain();
        },

        /** The steps that happen to a device or the server, and are not done on a screen. */
        actions: {
            clock: ({ shop }, { offBy }) => clockErrors.set(nameOf(shop), offBy * 1000),
            lose: async ({ shop }) => place(nameOf(shop), await team.replaceDevice(shop)),
            backup: host.backUp,
            restore: async (_, step) => {
                await host.restore(step);
                await signInAgain();
            },
        },
    };
};
