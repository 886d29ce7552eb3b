import * as v from "valibot";
import * as f from "../fields.js";
import { saving } from "../records/saving.js";
import { insist } from "../Refusal.js";
import { hashedPin } from "./pins.js";

const saveStaff = saving({
    kind: "staff",
    fields: { name: f.name, pin: hashedPin, archived: v.boolean() },
    required: ["name", "pin"],
    needs: "manageBusiness",
    async check(world, { id, name, archived }) {
        // Someone who was added offline may have sold already, so the server takes any name.
        if (world.isServer || archived) return;
        const isNamesake = other =>
            other.id !== id && !other.archived && other.name.toLowerCase() === name.toLowerCase();
        insist(!(await world.rows("staff")).some(isNamesake), "staffNameTaken", { name }, "name");
    },
});

/** Someone with a name and a PIN, who sells on a device where a member is signed in. */
export default { kind: "staff", operations: { saveStaff }, cashierFields: ["name", "pin"] };
