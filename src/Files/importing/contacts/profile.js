import { DATE_ORDER, DECIMAL_MARK } from "../conventions.js";
import { fieldsNamedBy, keepBest } from "../headings.js";
import { BALANCE_FIELDS, chooseBalance } from "./balance.js";
import { FIELDS, recognise } from "./headings.js";
import { match } from "./match.js";
import { createReader } from "./row.js";

const repeatable = ["phone", "address", "notes"];

// "Contact" heads phone numbers in some countries and people's names in others.
const recogniseByExample = ({ heading, example }) =>
    /^contacts?$/i.test(heading)
        ? { field: /\d{3}/.test(example) ? "phone" : "person", rank: Infinity }
        : null;

const isBalance = field => BALANCE_FIELDS.includes(field);

const arrange = (described, job) => {
    const recognised = described.map(column => ({
        ...column,
        ...(recognise(column.heading) ?? recogniseByExample(column)),
    }));
    const chosen = job.choices.columns;
    const given = chosen
        ? described.map(column => ({ ...column, field: chosen[column.at] ?? null }))
        : keepBest(recognised, repeatable);
    const { reading, questions } = chooseBalance(recognised, job);
    // A question about the balance stays open until it is answered, or a column is chosen for it.
    const isChosen = chosen && (chosen.some(isBalance) || questions.length === 0);
    const fieldOf = ({ at, field }) =>
        BALANCE_FIELDS.find(part => reading[part]?.at === at) ?? (isBalance(field) ? null : field);
    const columns = isChosen ? given : given.map(column => ({ ...column, field: fieldOf(column) }));
    const isIdleDate = ({ field }) =>
        field === "openingDate" && !columns.some(other => isBalance(other.field));
    return {
        columns: columns.map(column =>
            isIdleDate(column) ? { ...column, isUnused: true } : column,
        ),
        questions: isChosen ? [] : questions,
    };
};

export default {
    fields: FIELDS,
    repeatable,
    nameFields: ["name", "company", "firstName", "lastName", "person"],
    recognise,
    headerScore: cells => fieldsNamedBy(cells, recognise),
    arrange,
    conventions: {
        ...Object.fromEntries(
            [...BALANCE_FIELDS, "creditLimit"].map(field => [field, DECIMAL_MARK]),
        ),
        openingDate: DATE_ORDER,
    },
    createReader,
    match,
};
