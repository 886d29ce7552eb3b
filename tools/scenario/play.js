import { readFile } from "node:fs/promises";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";
import { Refusal } from "../../src/Rules/Refusal.js";
import { openBusiness } from "../team.js";
import AREAS from "./steps/index.js";
import { thousandths } from "./parts.js";

// A step's function takes its surroundings (`shop`, `locationId`, `idOf` for names given by `as`)
// and the step. An action makes the call that a screen would, and returns what `as` should name.
const ACTIONS = Object.assign({}, ...AREAS.map(area => area.actions));
const READS = Object.assign({}, ...AREAS.map(area => area.reads));

/** The reads whose `is` may give just some of their keys. */
const PARTIAL = [
    "sale",
    "statement",
    "history",
    "owed",
    "contact",
    "product",
    "report",
    "cash",
    "outbox",
    "close",
];

const START = Date.parse("2026-03-02T09:00:00Z");

const median = times => Number(times.sort((a, b) => a - b)[times.length >> 1].toFixed(2));

const matches = ({ read, is }, got) =>
    PARTIAL.includes(read)
        ? Object.entries(is).every(([key, value]) => isDeepStrictEqual(got[key], value))
        : isDeepStrictEqual(got, is);

const openDevices = async (team, wanted) => {
    const devices = new Map();
    for (const [name, { role, locations }] of Object.entries(wanted)) {
        const ownerIsFree = ![...devices.values()].includes(team.owner);
        if (role !== "owner") devices.set(name, await team.addMember(role, locations));
        else devices.set(name, ownerIsFree ? team.owner : await team.addDevice(team.owner.account));
    }
    await team.syncAll();
    return devices;
};

/**
 * Plays a scenario file on real devices against the server at `serverUrl`, with their databases in
 * `folder`. It calls `print` with each line of output, and returns the last with the open `team`.
 */
export const playScenario = async (file, { serverUrl, folder, print }) => {
    const scenario = JSON.parse(await readFile(file, "utf8"));
    let now = START;
    const business = {
        ...scenario.business,
        taxRate: thousandths(scenario.business?.taxRate ?? 0),
    };
    const team = await openBusiness(serverUrl, { business, folder, clock: () => now });
    const devices = await openDevices(team, scenario.devices ?? { A: { role: "owner" } });
    const alerts = new Map([...devices.values()].map(shop => [shop, 0]));
    for (const shop of devices.values()) {
        shop.subscribe(({ type }) => type === "lowStock" && alerts.set(shop, alerts.get(shop) + 1));
    }
    const ids = new Map();
    const names = new Map();
    const times = {};
    const tally = { passed: 0, failed: 0 };
    const score = passed => (tally[passed ? "passed" : "failed"] += 1);

    const playStep = async (step, index) => {
        const shop = devices.get(step.on ?? "A");
        const here = {
            ...{ shop, team, devices: [...devices.values()], folder: path.dirname(file) },
            locationId: step.location ? team.locationId(step.location) : shop.locations[0].id,
            alerts: alerts.get(shop),
            idOf: name => ids.get(name),
            nameOf: id => names.get(id),
        };
        const perform = step.read ? READS[step.read] : ACTIONS[step.do];
        if (!perform) throw new Error(`There is no step "${step.read ?? step.do}".`);
        const started = performance.now();
        const got = await perform(here, step);
        const ms = performance.now() - started;
        (times[step.read ?? step.do] ??= []).push(ms);
        if (step.read) {
            const wrong = "is" in step && !matches(step, got);
            if ("is" in step) score(!wrong);
            print({ step: index, got, ms: median([ms]), ...(wrong && { expected: step.is }) });
        } else if (step.refused) {
            score(false);
            print({ step: index, got: "accepted", expected: "refused" });
        } else if (step.as) {
            ids.set(step.as, got.id);
            names.set(got.id, step.as);
        }
    };

    for (const [index, step] of scenario.steps.entries()) {
        now = step.at ? Date.parse(step.at) : now + 1000;
        await playStep(step, index).catch(error => {
            const refused = error instanceof Refusal;
            score(refused && step.refused);
            print({ step: index, got: refused ? "refused" : "error", message: error.message });
        });
    }
    const ms = Object.fromEntries(Object.entries(times).map(([kind, all]) => [kind, median(all)]));
    print({ ...tally, ms });
    return { ...tally, team };
};
