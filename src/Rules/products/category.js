import * as v from "valibot";
import * as f from "../fields.js";
import { saving } from "../records/saving.js";

const saveCategory = saving({
    kind: "category",
    fields: { name: f.name, archived: v.boolean() },
    required: ["name"],
    needs: "manageProducts",
});

export default { kind: "category", operations: { saveCategory }, cashierFields: ["name"] };
