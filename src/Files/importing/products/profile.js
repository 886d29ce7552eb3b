import { DATE_ORDER, DECIMAL_MARK } from "../conventions.js";
import { fieldsNamedBy } from "../headings.js";
import { hasShopColumns } from "./apps.js";
import { arrange, REPEATABLE } from "./columns.js";
import { FIELDS, recognise } from "./headings.js";
import { match } from "./match.js";
import { createReader } from "./row.js";

const NUMBERS = ["price", "cost", "stock", "reorderLevel", "conversion", "packSize", "packPrice"];

/**
 * Apps export a decimal point, though a spreadsheet may since have saved the file with commas. In any
 * file, the mark that its other columns prove is the likely one.
 */
const suggest = ({ kind, example, elsewhere }, { app }) => {
    if (kind !== DECIMAL_MARK) return {};
    if (app && !elsewhere.includes(",")) {
        return example.includes(",") ? { suggested: "." } : { settled: "." };
    }
    return elsewhere.length === 1 ? { suggested: elsewhere[0] } : { suggested: app && "." };
};

export default {
    fields: FIELDS,
    repeatable: REPEATABLE,
    nameFields: ["name"],
    recognise,
    headerScore: cells => fieldsNamedBy(cells, recognise) + (hasShopColumns(cells) ? 10 : 0),
    arrange,
    conventions: {
        ...Object.fromEntries(NUMBERS.map(field => [field, DECIMAL_MARK])),
        expiry: DATE_ORDER,
    },
    suggest,
    createReader,
    match,
};
