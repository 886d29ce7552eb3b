import { decimalsOf } from "../../../Rules/currencies.js";
import { DATE_ORDER, DECIMAL_MARK } from "../conventions.js";
import { fieldsNamedBy } from "../headings.js";
import { hasShopColumns } from "./apps.js";
import { arrange, REPEATABLE } from "./columns.js";
import { FIELDS, recognise } from "./headings.js";
import { match } from "./match.js";
import { createReader } from "./row.js";

const NUMBERS = ["price", "cost", "stock", "reorderLevel", "conversion", "packSize", "packPrice"];

/**
 * Apps export a decimal point, but a spreadsheet that separates by semicolons may since have written
 * commas. In any other file, the mark that its other columns prove is the likely one.
 */
const suggest = ({ kind, field, example, elsewhere }, { app, delimiter }, { business }) => {
    if (kind !== DECIMAL_MARK) return {};
    if (!app) return { suggested: elsewhere.length === 1 ? elsewhere[0] : null };
    const hasCommas = elsewhere.includes(",");
    if (example.includes(",")) return { suggested: hasCommas || delimiter === ";" ? "," : "." };
    if (hasCommas) return {};
    if (elsewhere.includes(".")) return { settled: "." };
    // A price of 3.500 is more likely in thousands than to a thousandth.
    return field === "price" && decimalsOf(business.currency) < 3 ? {} : { suggested: "." };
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
