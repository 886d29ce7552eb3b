import { IMPORT_LIMITS } from "./limits.js";

const PARTY = "customer|client|supplier|vendor|party|debtor|creditor|retailer|dealer|buyer";
const NOT_AN_AMOUNT = "(?!.*\\b(date|day|days|as of|type|overdue|loyalty|points|status)\\b)";
const PHONE = "phone|telephone|tel|ph|mobile|mob|cell|cellphone|gsm|whatsapp";

// For each field, the headings that name it, the best first. They are matched against a heading's
// words, without a leading "customer" or "supplier" and without anything in brackets.
const HEADINGS = {
    name: [
        "display name",
        `(full |account |ledger )?names?|name of (the )?(${PARTY}|shop)`,
        `(${PARTY})s?`,
        "nom|nom du (client|fournisseur)|nombre|nome|cliente|fournisseur|proveedor|fornecedor",
        "kunde|lieferant|nama|jina|particulars|الاسم|नाम|பெயர்",
    ],
    company: [
        "(company|organi[sz]ation|business|shop|store|firm|outlet)( 1)?( name)?",
        "societe|entreprise|empresa|firma",
    ],
    firstName: ["(first|given|fore) ?name|prenom|vorname"],
    middleName: ["(middle|additional) name"],
    lastName: ["(last|family|sur) ?name|nachname|apellidos?"],
    person: ["contact (person|name)( name)?|person|attention|owner( name)?|proprietor"],
    phone: [
        `(primary |main )?(${PHONE})( phone)?( (no|number|num))?( 1)?( value)?`,
        "contact (no|number|phone)|telefono|telefone|telefon|celular|portable|simu|الهاتف|मोबाइल",
        `(other |second |alt |alternat(e|ive) |home |work |business |office )?(${PHONE})( phone)?( (no|number))?( [2-9])?( value)?|landline`,
    ],
    email: ["(e ?)?mail( (address|id))?( 1)?( value)?|courriel|correo"],
    address: [
        "(billing |street |home |business )?(address|street)( line)?( 1)?( street)?",
        "adresse|direccion|endereco|alamat|العنوان",
        "(billing )?(address|street)( line)? [23]|address 1 (extended address|po box)",
    ],
    area: ["area|route|zone|locality|neighbou?rhood|market|beat|location"],
    city: ["(address 1 |billing |home |business )?(city|town)|village|ville|ciudad|cidade"],
    region: ["(address 1 |billing |home |business )?(region|state|province|county)"],
    postcode: ["(address 1 |billing |home |business )?(post(al)? ?code|zip( code)?|pin ?code)"],
    country: ["(address 1 |billing |home |business )?country( region)?|pays|pais"],
    taxNumber: ["(tax|vat|gst|tin)( reg(istration)?)? (no|number|id)|tin|gstin( uin)?|kra pin|nif"],
    notes: ["notes?|comments?|remarks?|memo|description|notas?"],
    creditLimit: ["credit limit.*|limit|max(imum)? credit|limite( de credito?)?|plafond"],
    termsDays: ["(payment |credit )?terms?( days)?|credit (days|period)|(payment|due) days"],
    openingDate: [
        "(opening |opening balance |balance |debt )date|(balance )?as (of|at|on)( date)?",
        "date|(owing |owed )?since|fecha",
    ],
    opening: [
        "(closing|current|outstanding|open|net) bal(ance)?( [a-z]{3})?",
        "bal(ance)?( (due|owed|owing|amount))?|solde|saldo|الرصيد",
        `${NOT_AN_AMOUNT}.*\\b(balance|bal|outstanding|owed|owes|owing|debt|arrears|receivables?|payables?)\\b.*`,
        "((amount|total) )?dues?( amount)?|pending( amount)?|opening|dette|deuda|deni|hutang",
        "amount|montant",
    ],
    kind: ["(contact )?(type|kind)"],
};

/** What a column can hold. */
export const IMPORT_FIELDS = Object.keys(HEADINGS);
/** The fields that several columns may feed. */
export const REPEATABLE_FIELDS = ["phone", "address", "notes"];
export const NAME_FIELDS = ["name", "company", "firstName", "lastName", "person"];

const LONGEST_HEADING = 80;
const LEADING_PARTY = new RegExp(`^(${PARTY})(s| s)? `);
const PATTERNS = Object.entries(HEADINGS).flatMap(([field, patterns]) =>
    patterns.map((pattern, rank) => ({ field, rank, pattern: new RegExp(`^(?:${pattern})$`) })),
);

const wordsOf = heading =>
    heading
        .normalize("NFKD")
        .replace(/[\u0300-\u036f]/g, "")
        .replace(/WhatsApp/g, "whatsapp")
        .replace(/([a-z])([A-Z\d])/g, "$1 $2")
        .toLowerCase()
        .replace(/\(.*?\)|\[.*?\]/g, " ")
        .replace(/[^\p{L}\p{M}\d]+/gu, " ")
        .trim();

const recognise = heading => {
    if (typeof heading !== "string" || !heading || heading.length > LONGEST_HEADING) return null;
    const words = wordsOf(heading.normalize("NFC")).normalize("NFC");
    const bare = words.replace(LEADING_PARTY, "");
    return PATTERNS.find(({ pattern }) => pattern.test(words) || pattern.test(bare)) ?? null;
};

/** How well a heading names `field`: lower is better, and Infinity is not at all. */
export const rankOf = (heading, field) => {
    const match = recognise(heading);
    return match?.field === field ? match.rank : Infinity;
};

/**
 * The row near the top that names the most fields, the first of equals, or null. Counting keeps a
 * title like "Customers", or a letterhead with its own "Phone", from passing for the header.
 */
export const findHeader = rows => {
    let best = null;
    rows.slice(0, IMPORT_LIMITS.headerRows).forEach(({ cells }, index) => {
        const fields = cells.slice(0, IMPORT_LIMITS.columns).map(cell => recognise(cell)?.field);
        const known = new Set(fields.filter(Boolean)).size;
        if (known > (best?.known ?? 0)) best = { index, known, cells };
    });
    return best;
};

// "Contact" heads phone numbers in some countries and people's names in others.
const recogniseByExample = ({ heading, example }) => {
    if (!/^contacts?$/i.test(heading)) return null;
    return { field: /\d{3}/.test(example) ? "phone" : "person", rank: Infinity };
};

/** Each column's field or null. Of several columns for one field, the best named gets it. */
export const recogniseColumns = columns => {
    const matches = columns.map(column => recognise(column.heading) ?? recogniseByExample(column));
    return matches.map((match, index) => {
        if (!match || REPEATABLE_FIELDS.includes(match.field)) return match?.field ?? null;
        const beaten = matches.some(
            (other, at) =>
                other?.field === match.field &&
                (other.rank < match.rank || (other.rank === match.rank && at < index)),
        );
        return beaten ? null : match.field;
    });
};

/** "customer" or "supplier" where a sheet's name says just one of them, else null. */
export const kindNamedBy = text => {
    const customers = /customer|client|debtor|receivable/i.test(text);
    const suppliers = /supplier|vendor|creditor|payable|fournisseur|proveedor/i.test(text);
    if (customers === suppliers) return null;
    return customers ? "customer" : "supplier";
};
