import { markEvidence } from "../reading/amounts.js";
import { orderEvidence } from "../reading/days.js";
import { inRuns } from "../reading/table.js";
import { question } from "./headings.js";

export const DECIMAL_MARK = {
    key: "decimalMark",
    code: "importAskDecimalMark",
    evidence: markEvidence,
    options: [
        { value: ".", label: "1,234.50" },
        { value: ",", label: "1.234,50" },
    ],
};

export const DATE_ORDER = {
    key: "dateOrder",
    code: "importAskDateOrder",
    evidence: orderEvidence,
    options: [
        { value: "dayFirst", label: "31/12/2026" },
        { value: "monthFirst", label: "12/31/2026" },
    ],
};

/** The conventions that a column's cells prove, and a cell to ask about if they do not settle it. */
function* survey(rows, at, { evidence }) {
    const proofs = new Map();
    let doubtful;
    for (const run of inRuns(rows)) {
        for (const { cells } of run) {
            const readings = cells[at] ? evidence(cells[at]) : null;
            if (readings?.length === 1) proofs.set(readings[0], cells[at]);
            else if (readings) doubtful ??= cells[at];
        }
        yield;
    }
    const proven = [...proofs.keys()];
    return {
        proven,
        example: proven.length === 1 ? undefined : (doubtful ?? proofs.get(proven[1])),
    };
}

/**
 * Gives each column its `convention`: the decimal mark or date order that its own cells prove. One
 * that proves none, or both, raises a question, and its convention is null until that is answered.
 * The profile's `suggest` may give the answer to start with, or settle it unasked.
 */
export function* decideConventions(profile, layout, job) {
    const rows = layout.body.filter(row => !layout.isShifted(row));
    const surveys = new Map();
    for (const column of layout.columns) {
        const kind = !column.isUnused && profile.conventions[column.field];
        if (kind) surveys.set(column, { kind, ...(yield* survey(rows, column.at, kind)) });
    }

    const questions = new Map();
    const conventionOf = ({ kind, proven, example }, { field }) => {
        const { key, code, options } = kind;
        if (example === undefined) return proven[0] ?? options[0].value;
        const others = [...surveys.values()].filter(other => other.kind === kind);
        const elsewhere = [...new Set(others.flatMap(other => other.proven))];
        const { settled, suggested } =
            profile.suggest?.({ kind, field, example, elsewhere }, layout, job) ?? {};
        if (settled) return settled;
        const asked = { key, code, params: { example }, options, suggested };
        if (!questions.has(key)) questions.set(key, question(job.choices, asked));
        return questions.get(key).answer;
    };
    const columns = layout.columns.map(column =>
        surveys.has(column)
            ? { ...column, convention: conventionOf(surveys.get(column), column) }
            : column,
    );
    return { columns, questions: [...questions.values()] };
}
