import * as v from "valibot";
import { contactFields } from "../../../Rules/contacts/contact.js";
import { parse, signedAmount } from "../../../Rules/fields.js";
import { latinNumerals } from "../../../Rules/numerals.js";
import { insist } from "../../../Rules/Refusal.js";
import { fold } from "../../../Rules/search.js";
import {
    createCellReader,
    filledIn,
    isTotal,
    join,
    oneLine,
    plain,
    reason,
    shorten,
} from "../cells.js";
import { importedId } from "../ids.js";
import { balanceOf } from "./balance.js";
import { createPhoneReader } from "./phones.js";

const SCHEMA = v.partial(
    v.object({ ...contactFields, opening: signedAmount, openingDate: v.string() }),
);
const LONGEST_PHONE_CELL = 200;
const OTHER_KIND = { customer: /^(supplier|creditor)s?$/i, supplier: /^(customer|debtor)s?$/i };
// A limit of 0 forbids credit, which a dash does not mean.
const NO_LIMIT = /^(-+|n\/a|none|no limit|unlimited)$/i;

const linesOf = text => text.split("\n").map(line => oneLine(line).trim().replace(/,$/, ""));

const readPhones = (cell, normalise) => {
    const text = oneLine(plain(cell));
    const shortened = /^\+?\d([.,]\d+)?e\+?\d+$/i.test(text);
    insist(!shortened, "importPhoneShortened", { value: shorten(text) }, "phone");
    if (text.length > LONGEST_PHONE_CELL) return [text];
    // Google Contacts joins a label's numbers with three colons.
    return text.split(":::").flatMap(entry => {
        const parts = entry.replace(/^(\d{7,})\.0$/, "$1").split(/[,;/]/);
        const phones = parts.map(normalise);
        const separate = parts.length === 1 || phones.every(phone => /^\+\d+$/.test(phone));
        return separate ? phones : [normalise(entry)];
    });
};

const readTerms = cell => {
    const text = latinNumerals(plain(cell));
    if (text === "") return null;
    if (/^(cash|cod|immediate|(due )?(on|upon) (receipt|delivery))$/i.test(text)) return 0;
    const days = text.replace(/^net ?| ?(days?|d)$/gi, "");
    const readable = /^\d+([.,]0{1,2})?$|^\d(\.\d+)?e\+?\d+$/i.test(days);
    insist(readable, "importNotTerms", { value: shorten(cell) }, "termsDays");
    return Number(days.replace(",", "."));
};

/** An entry is `{ id, name, contact, notes, addsUp }`. `addsUp` marks a balance that looks like a total. */
export const createReader = ({ columns }, { kind, business, today }) => {
    const reader = createCellReader({ columns, kind, business });
    const { all, text, column } = reader;
    const first = (cells, field) => reader.cellAt(cells, column(field));
    const normalise = createPhoneReader(business.country);
    const soFar = { rows: 0, sum: 0 };

    const personOf = cells =>
        text(cells, "person") ||
        join(
            ["firstName", "middleName", "lastName"].map(part => text(cells, part)),
            " ",
        );
    const nameOf = cells => text(cells, "name") || text(cells, "company") || personOf(cells);

    const limitOf = cells =>
        NO_LIMIT.test(first(cells, "creditLimit"))
            ? null
            : reader.amount(cells, column("creditLimit"));

    const dateOf = cells => {
        const day = reader.day(cells, column("openingDate"));
        insist(!day || day <= today, "importFutureDate", { value: day }, "openingDate");
        return day;
    };

    const checkIsContact = (cells, above, name) => {
        insist(/[\p{L}\p{N}]/u.test(name), "importNoName", {}, "name");
        const email = text(cells, "email");
        const reachable = email || all(cells, "phone").length > 0;
        insist(reachable || !isTotal(name), "importTotalRow");
        // Shopify gives each further address of a person a row, with the same email and no name.
        const continues =
            column("firstName") &&
            email &&
            email === text(above, "email") &&
            !personOf(cells) &&
            !text(cells, "name") &&
            first(cells, "opening") === "";
        insist(!continues, "importContinuation");
        const type = text(cells, "kind");
        insist(!OTHER_KIND[kind].test(type), "importOtherKind", { value: type });
    };

    const addressOf = cells => {
        const street = all(cells, "address").flatMap(cell => linesOf(plain(cell)));
        const place = ["city", "region", "postcode", "country"].map(part => text(cells, part));
        return join([...street, ...place], ", ");
    };

    const read = ({ cells }, above) => {
        const name = nameOf(cells);
        const opening = balanceOf(cells, reader, kind);
        const addsUp = soFar.rows > 1 && opening !== 0 && opening === soFar.sum;
        if (!isTotal(name))
            Object.assign(soFar, { rows: soFar.rows + 1, sum: soFar.sum + opening });
        checkIsContact(cells, above?.cells ?? [], name);
        const phones = all(cells, "phone").flatMap(cell => readPhones(cell, normalise));
        const [phone, phone2, ...morePhones] = new Set(phones.filter(Boolean));
        const [email, ...moreEmails] = text(cells, "email").split(/ ?(?::::|[,;]) ?/);
        const goodEmail = v.is(contactFields.email, email);
        const company = text(cells, "company");
        // A display name is the person's own, so first and last name would only repeat it.
        const person = text(cells, "name") ? text(cells, "person") : personOf(cells);

        const details = {
            name,
            person: person !== name ? person : "",
            phone,
            phone2,
            email: goodEmail ? email : "",
            address: addressOf(cells),
            area: text(cells, "area") || text(cells, "city"),
            taxNumber: text(cells, "taxNumber"),
            // What has no field of its own is kept in the notes.
            notes: join(
                [
                    ...all(cells, "notes").map(plain),
                    company !== name && company,
                    ...morePhones,
                    !goodEmail && email,
                    ...moreEmails,
                ],
                "\n",
            ),
            creditLimit: limitOf(cells),
            termsDays: readTerms(first(cells, "termsDays")),
            opening,
            openingDate: opening ? dateOf(cells) : null,
        };
        const contact = parse(SCHEMA, filledIn(details));
        return {
            id: importedId(business, kind, fold(name), contact.phone ?? ""),
            name,
            contact,
            addsUp,
            notes: goodEmail
                ? []
                : [reason("importEmailInNotes", { value: shorten(email) }, "email")],
        };
    };

    return { read, nameOf: ({ cells }) => nameOf(cells) };
};
