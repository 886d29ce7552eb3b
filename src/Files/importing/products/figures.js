import { insist } from "../../../Rules/Refusal.js";
import { readThousandths } from "../../reading/amounts.js";
import { readMonthEnd } from "../../reading/days.js";
import { filledIn, oneLine, plain, shorten } from "../cells.js";
import { barcodesIn } from "./values.js";

const NO_FIGURE = /^(-+|n\/?a|no|none|nil|not (stocked|tracked)|unlimited)$/i;
const PIECES = /^(pcs?|pieces?|nos?|units?|ea)\.?$/i;
const quietly = () => {};

/** Reads the prices and quantities of a product's row. `note(code, params)` tells of a change to one. */
export const createFigureReader = (reader, app) => {
    const { cellAt, column, columnsOf } = reader;
    const isGiven = (cells, one) =>
        cellAt(cells, one) !== "" && !NO_FIGURE.test(cellAt(cells, one));

    // A product has one price: that of the first shop brought in, else the general one, else any.
    const turnOf = ({ shop, locationId }) => (shop ? (locationId ? 0 : 2) : 1);
    const inTurn = field =>
        columnsOf(field)
            .filter(({ levelId }) => !levelId)
            .sort((a, b) => turnOf(a) - turnOf(b) || a.at - b.at);
    const [priceColumns, reorderColumns] = ["price", "reorderLevel"].map(inTurn);

    const quantity = (cells, one, unit = "") => {
        if (!isGiven(cells, one)) return undefined;
        return reader.number(cells, one, (cell, mark) => {
            const [, digits, word] = /^(.*\d) ?(\D+)$/.exec(cell) ?? [];
            const isUnit = word && (PIECES.test(word) || word.toLowerCase() === unit.toLowerCase());
            return readThousandths(isUnit ? digits : cell, mark);
        });
    };

    const price = (cells, one, note) => {
        if (!isGiven(cells, one)) return undefined;
        const cell = cellAt(cells, one);
        // Loyverse translates "variable" too.
        if (/^variable$/i.test(cell) || (app === "loyverse" && /^[\p{L}\p{M} ]+$/u.test(cell)))
            return 0;
        return reader.amount(cells, one, () =>
            note("importPriceRounded", { value: shorten(cell) }),
        );
    };

    const cost = (cells, note) => {
        if (!isGiven(cells, column("cost"))) return undefined;
        const amount = reader.amount(cells, column("cost"), quietly);
        return amount < 0 ? note("importCostBelowZero") : amount;
    };

    const levelPrices = (cells, among, note) => {
        const given = among.filter(one => one.levelId && isGiven(cells, one));
        if (given.length === 0) return undefined;
        return Object.fromEntries(given.map(one => [one.levelId, price(cells, one, note)]));
    };

    const packs = (cells, unit, note) =>
        columnsOf("packSize")
            .filter(sized => isGiven(cells, sized))
            .map(sized => {
                const own = field => columnsOf(field).filter(({ slot }) => slot === sized.slot);
                const size = quantity(cells, sized, unit);
                insist(size > 0, "aboveZero", {}, "packSize");
                const word = /carton|case|box/i.exec(sized.heading)?.[0] ?? "Pack";
                return filledIn({
                    name: oneLine(plain(cellAt(cells, own("packName")[0]))) || word,
                    size,
                    price: price(
                        cells,
                        own("packPrice").find(({ levelId }) => !levelId),
                        note,
                    ),
                    prices: levelPrices(cells, own("packPrice"), note),
                    barcode: barcodesIn(cellAt(cells, own("packBarcode")[0]), app)?.at(-1),
                });
            });

    return {
        quantity,

        fields: (cells, unit, note) => ({
            price: price(
                cells,
                priceColumns.find(one => isGiven(cells, one)),
                note,
            ),
            prices: levelPrices(cells, columnsOf("price"), note),
            cost: cost(cells, note),
            reorderLevel: quantity(
                cells,
                reorderColumns.find(one => isGiven(cells, one)),
                unit,
            ),
            packs: packs(cells, unit, note),
        }),

        /** `{ locationId, qty, expiry }` for each location that has some. */
        stock(cells, unit, expiry, note) {
            const held = new Map();
            for (const one of columnsOf("stock").filter(({ locationId }) => locationId)) {
                const qty = quantity(cells, one, unit);
                if (qty < 0) note("importStockBelowZero");
                if (qty > 0) held.set(one.locationId, qty + (held.get(one.locationId) ?? 0));
            }
            return [...held].map(([locationId, qty]) => ({ locationId, qty, expiry }));
        },

        expiry: cells =>
            isGiven(cells, column("expiry"))
                ? (readMonthEnd(cellAt(cells, column("expiry"))) ??
                  reader.day(cells, column("expiry")))
                : null,
    };
};
