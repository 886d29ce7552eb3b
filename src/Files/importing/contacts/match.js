import { sum } from "../../../Rules/arithmetic.js";
import { addDays } from "../../../Rules/dates.js";
import { closedBooksOf } from "../../../Rules/records/time.js";
import { inRuns } from "../../reading/table.js";
import { reason } from "../cells.js";
import { question } from "../headings.js";
import { freeId } from "../ids.js";
import { blanksFilled, hasPhone, joinRepeats } from "./blanks.js";
import { createRegister } from "./register.js";

const DEBT_AGE = {
    key: "debtAge",
    code: "importAskDebtAge",
    options: [
        { value: 0, word: "ageNew" },
        { value: 31, word: "ageMonth" },
        { value: 92, word: "ageQuarter" },
        { value: 366, word: "ageYear" },
    ],
    suggested: 0,
};

/** Whether a row's balance is another than the one in force. Merged contacts may hold several. */
const contradicts = ({ opening }, { openings }) =>
    opening !== undefined && openings.length > 0 && ![...openings, sum(openings)].includes(opening);

const differences = (details, known) =>
    Object.fromEntries(
        Object.entries(details).filter(([field, value]) =>
            field.startsWith("phone") ? !hasPhone(known, value) : value !== known[field],
        ),
    );

function* index(existing) {
    const register = createRegister();
    for (const run of inRuns(existing)) {
        for (const contact of run) register.add(contact, contact);
        yield;
    }
    return { ...register, byId: new Map(existing.map(contact => [contact.id, contact])) };
}

/** The contact from before the import that an entry is or may be, with the `doubt` if there is one. */
const findKnown = ({ id, contact }, before, isFree) => {
    const same = before.same(contact).filter(isFree);
    const agreeing = same.find(known => !contradicts(contact, known));
    if (agreeing) return { known: agreeing };
    const doubts = {
        importOtherBalance: same[0],
        importSamePhone: before.withPhone(contact)[0],
        importSameName: before.withName(contact)[0],
        importRenamed: before.byId.get(id),
    };
    const doubt = Object.keys(doubts).find(code => doubts[code]);
    return { doubt, known: doubts[doubt] };
};

/**
 * Gives each entry its `status` and, if it changes anything, the `write` that the operation takes.
 * `existing` holds the shop's contacts of this kind, each with the `openings` in force on its account.
 */
export function* match(reading, { existing, others, choices, business, today }) {
    const entries = yield* joinRepeats(reading.entries);
    const before = yield* index(existing);

    const claimed = new Set();
    const added = new Set();
    const age = question(choices, DEBT_AGE);
    const firstOpenDay = business.closedThrough ? addDays(business.closedThrough, 1) : "";
    const guessedDate = [addDays(today, -age.answer), firstOpenDay].sort()[1];
    // A line with neither an amount nor a phone, such as "Printed on…", may follow a total.
    const last = entries
        .filter(({ contact }) => contact?.phone || contact?.opening !== undefined)
        .at(-1);

    const judge = entry => {
        const { id, line, contact, notes } = entry;
        const { opening: amount, openingDate: date = guessedDate, ...details } = contact;
        const noting = (...note) => [reason(...note), ...notes];
        if (amount && date < firstOpenDay) {
            return {
                status: "faulty",
                notes: noting("booksClosed", closedBooksOf(business)),
            };
        }
        const adding = () => {
            const own = freeId(
                business,
                id,
                one => before.byId.has(one) || others?.has(one) || added.has(one),
            );
            added.add(own);
            return { id: own, patch: details, opening: amount ? { amount, date } : undefined };
        };
        const updating = (known, patch) => {
            claimed.add(known);
            const isSet = known.openings.length > 0 ? contradicts(contact, known) : amount;
            const opening = isSet ? { amount, date } : undefined;
            const isEmpty = !opening && Object.keys(patch).length === 0;
            return isEmpty ? null : { id: known.id, isKnown: true, patch, opening };
        };

        const found = findKnown(entry, before, known => !claimed.has(known));
        const { known } = found;
        const isTotal = !known?.openings.length && entry === last && entry.addsUp && !contact.phone;
        const doubt = isTotal ? "importLikelyTotal" : found.doubt;
        if (doubt) {
            const picks =
                known && !claimed.has(known) ? ["skip", "update", "add"] : ["skip", "add"];
            const pick = picks.find(one => one === choices.picks?.[line]) ?? "skip";
            const writes = {
                add: adding,
                update: () => updating(known, differences(details, known)),
            };
            const write = writes[pick]?.();
            return {
                status: "check",
                known,
                picks,
                pick,
                write,
                notes: noting(doubt, { name: known?.name }),
            };
        }
        if (!known) return { status: "new", write: adding() };
        const write = updating(known, blanksFilled(details, known));
        return { status: write ? "changed" : "existing", known, write };
    };

    const rows = [];
    const balances = { owed: 0, inCredit: 0 };
    let hasUndated = false;
    for (const run of inRuns(entries)) {
        for (const entry of run) {
            const row = entry.status ? entry : { ...entry, ...judge(entry) };
            const amount = row.write?.opening?.amount ?? 0;
            balances[amount > 0 ? "owed" : "inCredit"] += Math.abs(amount);
            hasUndated ||= amount > 0 && !row.contact.openingDate;
            rows.push(row);
        }
        yield;
    }
    return { rows, balances, questions: hasUndated ? [age] : [] };
}
