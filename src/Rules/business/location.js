import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";
import { insist } from "../Refusal.js";
import { fold } from "../search.js";
import { FREE_LIMITS } from "./plans.js";

const saveLocation = saving({
    kind: "location",
    fields: { name: f.name, archived: v.boolean() },
    required: ["name"],
    needs: "manageBusiness",
    async check(world, next, current) {
        // Two devices may choose one name at once. Refusing either would strand its sales.
        if (!world.isServer && next.name !== current?.name) {
            const others = (await world.rows("location")).filter(({ id }) => id !== next.id);
            const twin = others.find(({ name }) => fold(name) === fold(next.name));
            insist(!twin, "locationNameTaken", { name: twin?.name }, "name");
        }
        // One that is restored needs no room, since on the free plan only the oldest is writable.
        if (!current && !next.archived) {
            await p.checkRoom(world, "location", FREE_LIMITS.locations, "locationLimit");
        } else if (current && p.becomesActive(current, next)) {
            insist((await world.activeCount("location")) > 1, "lastLocation");
        }
    },
});

export default { kind: "location", operations: { saveLocation }, cashierFields: ["name"] };
