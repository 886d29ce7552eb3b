import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";
import { insist } from "../Refusal.js";
import { can } from "./roles.js";

const nameMember = saving({
    kind: "member",
    fields: { name: f.name },
    required: [],
    needs: "useSettings",
    check(world, _next, current) {
        insist(current, "forbidden");
        if (current.userId !== world.member.userId) p.permit(world, "manageBusiness");
    },
});

/** Devices change only a member's name. The server writes the rest: see server/team. */
export default {
    kind: "member",
    operations: { nameMember },
    isFor: (member, row) => row.userId === member.userId || can(member, "seeActivity"),
    shownTo: (member, row) =>
        row.userId === member.userId || can(member, "manageBusiness")
            ? row
            : { ...row, email: undefined },
    cashierFields: ["userId", "name", "email", "role", "locationIds", "status"],
};
