import { Refusal, insist } from "../../Rules/Refusal.js";
import { NAME_FIELDS } from "./columns.js";
import { createRowReader, shorten } from "./contactRow.js";
import { decideConventions } from "./conventions.js";
import { layOut } from "./layout.js";
import { createRegister } from "./register.js";
import { inRuns } from "./table.js";

const reason = (code, params) => new Refusal(code, params).toJSON();

const repeatsHeader = (row, header) =>
    header?.cells.length > 1 && header.cells.every((cell, at) => cell === row.cells[at]);

const createJudge = ({ header, isShifted }, reader, register) => {
    const alreadyThere = reason("importAlreadyThere");
    const verdict = (row, above) => {
        insist(!repeatsHeader(row, header), "importHeaderRow");
        insist(!isShifted(row), "importExtraCells");
        const { contact, warning } = reader.read(row.cells, above);
        const { name } = contact;
        const line = register.find(contact);
        if (line === undefined) {
            register.add(contact, row.line);
            return { status: "new", name, contact, reason: warning };
        }
        if (line === 0) return { status: "existing", name, contact, reason: alreadyThere };
        insist(!contact.opening, "importRepeatedBalance", { line });
        return { status: "existing", name, contact, reason: reason("importRepeated", { line }) };
    };
    return (row, above) => {
        try {
            return { line: row.line, ...verdict(row, above) };
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            const name = shorten(reader.nameOf(row.cells));
            return {
                line: row.line,
                status: "faulty",
                name,
                contact: null,
                reason: error.toJSON(),
            };
        }
    };
};

/** Judges every row of a file that `readFile` gave. `previewImport` describes the result. */
export function* previewRows({ file, kind, business, today, existing, choices }) {
    const layout = layOut(file, kind, choices);
    const { columns, body } = layout;
    const { conventions, questions: more } = yield* decideConventions(layout, choices);
    const reader = createRowReader({ columns, conventions, kind, business, today });
    const judge = createJudge(layout, reader, yield* createRegister(existing));

    const rows = [];
    const counts = { new: 0, existing: 0, faulty: 0 };
    const balances = { owed: 0, inCredit: 0 };
    for (const run of inRuns(body)) {
        for (const row of run) {
            const judged = judge(row, body[rows.length - 1]?.cells ?? []);
            const opening = (judged.status === "new" && judged.contact.opening) || 0;
            balances[opening > 0 ? "owed" : "inCredit"] += Math.abs(opening);
            counts[judged.status] += 1;
            rows.push(judged);
        }
        yield rows.length / body.length;
    }

    const questions = [...layout.questions, ...more].map(question => ({
        ...reason(question.code, question.params),
        ...question,
    }));
    const named = columns.some(({ field }) => NAME_FIELDS.includes(field));
    const unanswered = questions.find(({ answer }) => answer === null);
    const blocker = named
        ? unanswered && reason(unanswered.code, unanswered.params)
        : reason("importNameColumn");
    return {
        kind,
        sheets: file.sheets.map(({ name }) => name),
        sheet: layout.sheet,
        headerLine: layout.header?.line ?? null,
        columns,
        questions,
        blocker: blocker ?? null,
        counts,
        balances,
        rows,
    };
}
