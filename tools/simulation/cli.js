import { parseArgs } from "node:util";
import { PLANTED, simulate } from "./simulate.js";

const { values } = parseArgs({
    options: {
        seeds: { type: "string", default: "24" },
        first: { type: "string", default: "1" },
        plant: { type: "string" },
    },
});
const [seeds, first] = [Number(values.seeds), Number(values.first)];
if (!(seeds > 0 && first >= 0) || (values.plant && !PLANTED[values.plant])) {
    const faults = Object.keys(PLANTED).join("|");
    console.error(`Usage: npm run simulate -- [--seeds N] [--first SEED] [--plant ${faults}]`);
    process.exit(2);
}

const totals = {};
let failed = 0;
for (let seed = first; seed < first + seeds; seed++) {
    try {
        for (const [name, times] of Object.entries(await simulate(seed, values))) {
            totals[name] = (totals[name] ?? 0) + times;
        }
    } catch (error) {
        failed += 1;
        console.error(`Seed ${seed}:`, error);
    }
}
console.log(JSON.stringify(totals));
console.log(`${seeds - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
