import * as v from "valibot";
import * as f from "../fields.js";
import { becomesActive } from "../records/parts.js";
import { saving } from "../records/saving.js";
import { insist } from "../Refusal.js";
import { nameKey } from "../search.js";

/** The other category in use that has this one's name. */
export const namesakeOf = (categories, { id, name }) =>
    categories.find(one => one.id !== id && !one.archived && nameKey(one.name) === nameKey(name));

const saveCategory = saving({
    kind: "category",
    fields: { name: f.name, archived: v.boolean() },
    required: ["name"],
    needs: "manageProducts",
    async check(world, next, current) {
        if (next.archived || !(becomesActive(next, current) || next.name !== current.name)) return;
        const other = namesakeOf(await world.rows("category"), next);
        insist(!other, "categoryNameTaken", { name: other?.name }, "name");
    },
});

export default { kind: "category", operations: { saveCategory }, cashierFields: ["name"] };
