import * as v from "valibot";
import { decimalsOf } from "../../Rules/currencies.js";
import { parse, signedAmount } from "../../Rules/fields.js";
import { latinNumerals } from "../../Rules/numerals.js";
import { normalisePhone } from "../../Rules/contacts/phones.js";
import { contactFields } from "../../Rules/contacts/contact.js";
import { Refusal, insist } from "../../Rules/Refusal.js";
import { createAmountReader, markEvidence } from "./amounts.js";
import { orderEvidence, readDay } from "./days.js";

const SCHEMA = v.partial(
    v.object({ ...contactFields, opening: signedAmount, openingDate: v.string() }),
);
const SHOWN_CHARACTERS = 60;
const LONGEST_PHONE_CELL = 200;
const TOTAL = /^((grand|sub|sous|net)[ -]?)?(totals?|sum|summe|jumla)( (owed|due|balance))? ?:?$/i;
const OTHER_KIND = { customer: /^(supplier|creditor)s?$/i, supplier: /^(customer|debtor)s?$/i };
const NOTHING = /^(#[A-Z/0]+[!?]|#?n\/a|none|nil|-+)$/i;
// Invisible characters and terminal colours, which would make equal names differ.
const INVISIBLE = /\p{Cc}\[[\d;]*m|[^\P{Cc}\s]|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

export const shorten = cell => String(cell).slice(0, SHOWN_CHARACTERS);

const plain = cell => {
    const text = String(cell);
    if (/^[ -~]*$/.test(text)) return NOTHING.test(text) ? "" : text;
    return text.replace(INVISIBLE, "").normalize("NFC").trim();
};
const oneLine = text => text.replace(/\s+/g, " ");
const linesOf = text => text.split("\n").map(line => oneLine(line).trim().replace(/,$/, ""));
const join = (parts, separator) => parts.filter(Boolean).join(separator);

const readPhones = (cell, country) => {
    const text = oneLine(plain(cell));
    const shortened = /^\+?\d([.,]\d+)?e\+?\d+$/i.test(text);
    insist(!shortened, "importPhoneShortened", { value: shorten(text) }, "phone");
    if (text.length > LONGEST_PHONE_CELL) return [text];
    // Google Contacts joins a label's numbers with three colons.
    return text.split(":::").flatMap(entry => {
        const parts = entry.replace(/^(\d{7,})\.0$/, "$1").split(/[,;/]/);
        const phones = parts.map(part => normalisePhone(part, country));
        const separate = parts.length === 1 || phones.every(phone => /^\+\d+$/.test(phone));
        return separate ? phones : [normalisePhone(entry, country)];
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

/**
 * Gives `read(cells, cellsAbove)` -> `{ contact, warning }`, which throws a Refusal for a row that
 * cannot be imported, and `nameOf(cells)` to show such a row by.
 */
export const createRowReader = ({ columns, conventions, kind, business, today }) => {
    const readAmount = createAmountReader({ currency: business.currency, kind });
    const positions = {};
    columns.forEach(({ field }, at) => (positions[field] ??= []).push(at));
    const all = (cells, field) =>
        (positions[field] ?? []).map(at => cells[at] ?? "").filter(cell => cell !== "");
    const first = (cells, field) => cells[positions[field]?.[0]] ?? "";
    const text = (cells, field) => oneLine(plain(first(cells, field)));

    const personOf = cells =>
        text(cells, "person") ||
        join(
            ["firstName", "middleName", "lastName"].map(part => text(cells, part)),
            " ",
        );
    const nameOf = cells => text(cells, "name") || text(cells, "company") || personOf(cells);

    const convention = (cell, field, evidence, fallback) => {
        const waiting = conventions[field] === null && evidence(cell)?.length === 2;
        insist(!waiting, "importNeedsAnswer", { value: shorten(cell) }, field);
        return conventions[field] ?? evidence(cell)?.[0] ?? fallback;
    };

    const amountOf = (cells, field) => {
        const cell = first(cells, field);
        if (cell === "") return null;
        // A limit of 0 forbids credit, which a dash does not mean.
        if (field === "creditLimit" && /^(-+|n\/a|none|no limit|unlimited)$/i.test(cell))
            return null;
        const mark = convention(cell, field, markEvidence, ".");
        try {
            return readAmount(cell, mark, columns[positions[field][0]].heading);
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            const tooPrecise = ["numberTooPrecise", "numberNotWhole"].includes(error.code);
            const decimals = decimalsOf(business.currency);
            const params = { ...error.params, decimals, value: shorten(cell) };
            throw new Refusal(tooPrecise ? "importTooPrecise" : error.code, params, field);
        }
    };

    const dateOf = cells => {
        const cell = first(cells, "openingDate");
        if (plain(cell) === "") return null;
        const day = readDay(cell, convention(cell, "openingDate", orderEvidence, "dayFirst"));
        insist(day, "importNotADate", { value: shorten(cell) }, "openingDate");
        insist(day <= today, "importFutureDate", { value: day }, "openingDate");
        return day;
    };

    const checkIsContact = (cells, above, name) => {
        insist(/[\p{L}\p{N}]/u.test(name), "importNoName", {}, "name");
        const email = text(cells, "email");
        const reachable = email || all(cells, "phone").length > 0;
        insist(reachable || !TOTAL.test(name), "importTotalRow");
        // Shopify gives each further address of a person a row, with the same email and no name.
        const continues =
            positions.firstName &&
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

    const read = (cells, above) => {
        const name = nameOf(cells);
        checkIsContact(cells, above, name);
        const phones = all(cells, "phone").flatMap(cell => readPhones(cell, business.country));
        const [phone, phone2, ...morePhones] = new Set(phones.filter(Boolean));
        const [email, ...moreEmails] = text(cells, "email").split(/ ?(?::::|[,;]) ?/);
        const goodEmail = v.is(contactFields.email, email);
        const company = text(cells, "company");
        const opening = amountOf(cells, "opening");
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
            creditLimit: amountOf(cells, "creditLimit"),
            termsDays: readTerms(first(cells, "termsDays")),
            opening: opening || null,
            openingDate: opening ? dateOf(cells) : null,
        };
        const filled = Object.entries(details).filter(([, value]) => (value ?? "") !== "");
        const garbled = filled.find(([, value]) => String(value).includes("\ufffd"));
        insist(!garbled, "importEncoding", {}, garbled?.[0]);
        return {
            contact: parse(SCHEMA, Object.fromEntries(filled)),
            warning: goodEmail
                ? null
                : new Refusal("importEmailInNotes", { value: shorten(email) }, "email").toJSON(),
        };
    };

    return { read, nameOf };
};
