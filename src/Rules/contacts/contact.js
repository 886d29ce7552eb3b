import * as v from "valibot";
import { can } from "../business/roles.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import * as p from "../records/parts.js";
import { editDocument, saving } from "../records/saving.js";
import { insist } from "../Refusal.js";
import { openingBy, openingField, replaceOpening } from "./opening.js";

export const contactFields = {
    name: f.name,
    person: f.shortText,
    phone: f.shortText,
    phone2: f.shortText,
    email: v.pipe(
        f.optionalText(254),
        v.check(text => text === null || /^[^\s@]+@[^\s@]+$/.test(text), "badEmail"),
    ),
    address: f.longText,
    area: f.shortText,
    taxNumber: f.shortText,
    notes: f.notes,
    creditLimit: v.nullable(f.amount),
    /** The price level that the customer buys at. */
    levelId: v.nullable(f.id),
    termsDays: v.nullable(
        v.pipe(
            v.number("badTerms"),
            v.integer("badTerms"),
            v.check(days => days >= 0 && days <= LIMITS.termsDays, "badTerms"),
        ),
    ),
    archived: v.boolean(),
};

const isPlainNewCustomer = ({ isNew, patch, opening: balance }) =>
    isNew &&
    patch.kind === "customer" &&
    !balance &&
    [patch.creditLimit, patch.termsDays, patch.levelId].every(value => (value ?? null) === null);

const saveContact = saving({
    kind: "contact",
    fields: { ...contactFields, kind: f.party },
    required: ["name", "kind"],
    extra: { opening: openingField },
    heard: payload => ({ ...payload, opening: openingBy(payload.date, payload.opening) }),
    needs: payload => (isPlainNewCustomer(payload) ? "addCustomers" : "editContacts"),
    async check(world, next, current, payload, id) {
        insist(!current || (payload.patch.kind ?? current.kind) === current.kind, "wrongParty");
        return payload.opening && replaceOpening(world, id, payload, next);
    },
});

const remindContact = {
    schema: v.strictObject({ ...p.stamp, contactId: f.id }),
    needs: "takePayments",
    async run(world, id, payload) {
        const row = p.present(world, await world.row("contact", payload.contactId));
        insist(row.kind === "customer", "wrongParty");
        const patch = { remindedAt: payload.at };
        return {
            documents: [
                editDocument(world, id, payload, { kind: "contact", row, patch, isNew: false }),
            ],
            edits: [{ kind: "contact", id: row.id, patch, at: payload.at }],
        };
    },
};

export default {
    kind: "contact",
    operations: { saveContact, remindContact },
    isFor: (member, row) => row.kind === "customer" || can(member, "seeSuppliers"),
    cashierFields: [
        ...["kind", "name", "person", "phone", "phone2", "email", "address", "area", "taxNumber"],
        ...["notes", "creditLimit", "termsDays", "levelId", "mergedInto", "remindedAt"],
        ...["standIn", "stamps"],
    ],
};
