import { Refusal, insist } from "../../Rules/Refusal.js";
import { readFile } from "../reading/file.js";
import { inRuns } from "../reading/table.js";
import { reason, shorten } from "./cells.js";
import { decideConventions } from "./conventions.js";
import { findHeader } from "./headings.js";
import { layOut } from "./layout.js";
import { PROFILES } from "./profiles.js";

// An import is previewed in three stages, each a generator: bytes to sheets, a sheet's rows to
// entries, and entries to verdicts. A `job` is `{ file, kind, choices, business, locations, today }`.

/** What can become of a row, in the order in which the preview lists them. */
const STATUSES = ["check", "new", "changed", "existing", "noRoom", "faulty", "skipped"];

/** Rows that are part of how a list is laid out, and need no mending. */
const NO_RECORD = ["importTotalRow", "importHeaderRow", "importContinuation"];

export const readSheets = (bytes, kind) =>
    readFile(bytes, rows => findHeader(rows, PROFILES[kind]));

const repeatsHeader = (row, header) =>
    header?.cells.length > 1 && header.cells.every((cell, at) => cell === row.cells[at]);

/** Reads each row by itself. The result does not depend on the shop's contacts or products. */
export function* readEntries(job) {
    const profile = PROFILES[job.kind];
    const layout = layOut(profile, job);
    const { header, body, isShifted } = layout;
    const { columns, questions } = yield* decideConventions(profile, layout, job);
    const reader = profile.createReader({ ...layout, columns }, job);

    const entryOf = (row, above) => {
        try {
            insist(!repeatsHeader(row, header), "importHeaderRow");
            insist(!isShifted(row), "importExtraCells");
            return reader.read(row, above);
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            const status = NO_RECORD.includes(error.code) ? "skipped" : "faulty";
            return { status, name: shorten(reader.nameOf(row)), notes: [error.toJSON()] };
        }
    };
    const entries = [];
    for (const run of inRuns(body)) {
        for (const row of run) {
            entries.push({ line: row.line, ...entryOf(row, body[entries.length - 1]) });
        }
        yield entries.length / body.length;
    }
    return {
        sheet: layout.sheet,
        app: layout.app,
        headerLine: header?.line ?? null,
        columns,
        questions: [...layout.questions, ...questions],
        entries,
    };
}

/**
 * Says what would become of each entry, given the job's `existing` records. Those that no entry is like
 * may be left out, if `others` maps their ids to their names.
 */
export function* judgeEntries(reading, job) {
    const profile = PROFILES[job.kind];
    const matched = yield* profile.match(reading, job);
    const counts = Object.fromEntries(STATUSES.map(status => [status, 0]));
    for (const { status } of matched.rows) counts[status] += 1;

    const questions = [...reading.questions, ...(matched.questions ?? [])].map(asked => ({
        ...reason(asked.code, asked.params),
        ...asked,
    }));
    const named = reading.columns.some(({ field }) => profile.nameFields.includes(field));
    const unanswered = questions.find(({ answer }) => answer === null);
    const blocker = named
        ? unanswered && reason(unanswered.code, unanswered.params)
        : reason("importNameColumn");
    return {
        ...reading,
        ...matched,
        kind: job.kind,
        sheets: job.file.sheets.map(({ name }) => name),
        fields: profile.fields,
        repeatable: profile.repeatable,
        questions,
        blocker: blocker ?? null,
        counts,
        total: matched.rows.filter(row => row.write).length,
    };
}
