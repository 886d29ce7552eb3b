import { can } from "./roles.js";

/** Only the server writes members: see server/team. */
export default {
    kind: "member",
    isFor: (member, row) => row.userId === member.userId || can(member, "seeActivity"),
    cashierFields: ["userId", "email", "role", "locationIds", "status"],
};
