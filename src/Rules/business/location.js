import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";
import { insist } from "../Refusal.js";
import { FREE_LIMITS } from "./plans.js";

const saveLocation = saving({
    kind: "location",
    fields: { name: f.name, archived: v.boolean() },
    required: ["name"],
    needs: "manageBusiness",
    async check(world, next, current) {
        if (p.becomesActive(next, current)) {
            await p.checkRoom(world, "location", FREE_LIMITS.locations, "locationLimit");
        } else if (current && p.becomesActive(current, next)) {
            insist((await world.activeCount("location")) > 1, "lastLocation");
        }
    },
});

export default { kind: "location", operations: { saveLocation }, cashierFields: ["name"] };
