import { oldestFirst } from "../business/plans.js";

/** A member with no name goes by their role, and never by their email: Cashier, Cashier 2. */
const roleName = (member, members) => {
    const { role } = member;
    const place = members.filter(other => other.role === role).indexOf(member) + 1;
    return role[0].toUpperCase() + role.slice(1) + (place > 1 ? ` ${place}` : "");
};

/** Everyone who can have made a record, by name. Those who were removed are `gone`. */
export const peopleOf = (memberRows, staffRows) => {
    const members = memberRows.filter(row => row.userId).sort(oldestFirst);
    return [
        ...members.map(row => ({
            id: row.userId,
            rowId: row.id,
            name: row.name ?? roleName(row, members),
            isNamed: Boolean(row.name),
            isStaff: false,
            gone: row.status === "removed",
        })),
        ...staffRows.map(({ id, name, archived = false }) => ({
            id,
            rowId: id,
            name,
            isNamed: true,
            isStaff: true,
            gone: archived,
        })),
    ].sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));
};
