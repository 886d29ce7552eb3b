import { createRecogniser } from "../headings.js";

const PARTY = "customer|client|supplier|vendor|party|debtor|creditor|retailer|dealer|buyer";
const NOT_AN_AMOUNT = "(?!.*\\b(date|day|days|as of|type|overdue|loyalty|points|status)\\b)";
const PHONE = "phone|telephone|tel|ph|mobile|mob|cell|cellphone|gsm|whatsapp";

const side = words =>
    `((total|closing|net|amount|balance) )*(${words})( (amount|amt|bal|balance))?`;

// For each field, the headings that name it, the best first.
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
    side: ["dr cr|cr dr|debit credit|credit debit|(opening )?balance type"],
    debit: [side("debits?|dr|receivables?|to (collect|receive)|you (will|ll) get|debe|debito")],
    credit: [side("credits?|cr|payables?|to pay|you (will|ll) give|haber|credito")],
    paid: [
        "((amount|amt|total) )?(paid|received|payments?|repaid)( (amount|amt|so far|made))?|pagado|paye",
    ],
    opening: [
        "(closing|current|outstanding|open|net) bal(ance)?( [a-z]{3})?",
        "bal(ance)?( (due|owed|owing|amount))?|solde|saldo|الرصيد",
        `${NOT_AN_AMOUNT}.*\\b(balance|bal|outstanding|owed|owes|owing|debt|arrears|receivables?|payables?)\\b.*`,
        "((amount|total) )?dues?( amount)?|pending( amount)?|opening|dette|deuda|deni|hutang",
        "amount|montant",
        "total( amount)?|(bill|invoice)( (amount|total))?|billed",
    ],
    kind: ["(contact )?(type|kind)"],
};

/** What a column can hold, the commonest first. */
export const FIELDS = [...new Set(["name", "phone", "opening", ...Object.keys(HEADINGS)])];

export const recognise = createRecogniser(HEADINGS, new RegExp(`^(${PARTY})(s| s)? `));
