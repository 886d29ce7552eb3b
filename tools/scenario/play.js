import { readFile } from "node:fs/promises";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";
import { Refusal } from "../../src/Rules/Refusal.js";
import { checkFile, checkStep, takesSomeKeys } from "./format.js";
import { setStage } from "./stage.js";
import AREAS from "./steps/index.js";

// A step's function takes its surroundings (`shop`, `locationId`, `idOf` for names given by `as`)
// and the step. An action makes the call that a screen would, and returns what `as` should name.
const ACTIONS = Object.assign({}, ...AREAS.map(area => area.actions));
const READS = Object.assign({}, ...AREAS.map(area => area.reads));

const median = times => Number(times.sort((a, b) => a - b)[times.length >> 1].toFixed(2));

const matches = ({ read, is }, got) =>
    takesSomeKeys(read) && is && got
        ? Object.entries(is).every(([key, value]) => isDeepStrictEqual(got[key], value))
        : isDeepStrictEqual(got, is);

const playSteps = async (stage, steps, { folder, print }) => {
    const { team, devices, alerts } = stage;
    const ids = new Map();
    const names = new Map();
    const times = {};
    const tally = { passed: 0, failed: 0 };
    const score = passed => (tally[passed ? "passed" : "failed"] += 1);

    const playStep = async (step, index) => {
        checkStep(step);
        const name = step.on ?? "A";
        const shop = devices.get(name);
        if (!shop) throw new Error(`There is no device "${name}".`);
        const here = {
            ...{ shop, team, devices: [...devices.values()], folder },
            locationId: step.location ? team.locationId(step.location) : shop.locations[0]?.id,
            deviceNamed: other => devices.get(other),
            replaceDevice: lost => stage.actions.lose({ shop: lost }),
            alerts: alerts.get(name),
            idOf: name => ids.get(name),
            nameOf: id => names.get(id),
        };
        const perform = step.read ? READS[step.read] : (stage.actions[step.do] ?? ACTIONS[step.do]);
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

    for (const [index, step] of steps.entries()) {
        await stage.tick(step.at);
        await playStep(step, index).catch(error => {
            const refused = error instanceof Refusal;
            score(refused && step.refused);
            print({ step: index, got: refused ? "refused" : "error", message: error.message });
        });
    }
    const ms = Object.fromEntries(Object.entries(times).map(([kind, all]) => [kind, median(all)]));
    print({ ...tally, ms });
    return tally;
};

/**
 * Plays a scenario file on real devices, against the server at `serverUrl` or else one of its own,
 * with the databases in `folder`. With a `serverUrl` and no folder, they are in memory. It calls `print`
 * with each line of output, and returns the counts with the open `team`, whose `close` also stops that server.
 */
export const playScenario = async (file, { serverUrl, folder, print }) => {
    const scenario = JSON.parse(await readFile(file, "utf8"));
    checkFile(scenario);
    const stage = await setStage(scenario, { serverUrl, folder });
    const tally = await playSteps(stage, scenario.steps, { folder: path.dirname(file), print });
    return { ...tally, team: { ...stage.team, close: stage.close } };
};
