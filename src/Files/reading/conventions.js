import { markEvidence } from "./amounts.js";
import { orderEvidence } from "./days.js";
import { inRuns } from "./table.js";

const DECIMAL_MARK = {
    key: "decimalMark",
    code: "importAskDecimalMark",
    evidence: markEvidence,
    options: [
        { value: ".", label: "1,234.50" },
        { value: ",", label: "1.234,50" },
    ],
};

const DATE_ORDER = {
    key: "dateOrder",
    code: "importAskDateOrder",
    evidence: orderEvidence,
    options: [
        { value: "dayFirst", label: "31/12/2026" },
        { value: "monthFirst", label: "12/31/2026" },
    ],
};

const CONVENTION_OF = { opening: DECIMAL_MARK, creditLimit: DECIMAL_MARK, openingDate: DATE_ORDER };

function* survey(rows, column, { evidence, options }) {
    const proofs = new Map();
    let doubtful = null;
    for (const run of inRuns(rows)) {
        for (const { cells } of run) {
            const readings = cells[column] ? evidence(cells[column]) : null;
            if (readings?.length === 1) proofs.set(readings[0], cells[column]);
            else if (readings) doubtful ??= cells[column];
        }
        yield;
    }
    const [proven, contrary] = [...proofs.keys()];
    if (contrary) return { example: doubtful ?? proofs.get(contrary) };
    if (!proven && doubtful) return { example: doubtful };
    return { decided: proven ?? options[0].value };
}

/**
 * Lets each column decide its own decimal mark or date order. One that cannot, or that contradicts
 * itself, raises a question and takes the answer in `choices`: its convention is null until then.
 */
export function* decideConventions({ body, columns, isShifted }, choices) {
    const fields = columns.map(column => column.field);
    const rows = body.filter(row => !isShifted(row));
    const conventions = {};
    const questions = new Map();
    for (const [field, convention] of Object.entries(CONVENTION_OF)) {
        const unused = field === "openingDate" && !fields.includes("opening");
        if (unused || !fields.includes(field)) continue;
        const { key, code, options } = convention;
        const { decided, example } = yield* survey(rows, fields.indexOf(field), convention);
        const answer = options.find(({ value }) => value === choices[key])?.value ?? null;
        conventions[field] = decided ?? answer;
        if (!decided && !questions.has(key)) {
            questions.set(key, { key, code, params: { example }, options, answer });
        }
    }
    return { conventions, questions: [...questions.values()] };
}
