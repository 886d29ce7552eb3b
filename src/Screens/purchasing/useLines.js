import { nanoid } from "nanoid";
import { useFormat } from "../../Hooks";
import { sum } from "../../Rules/arithmetic";
import { Refusal } from "../../Rules/Refusal";
import { lineCost } from "../../Rules/selling/pricing";

// A form keeps its lines, as typed, in its `lines` field.

/** `note` says what is special about the line, such as how much of it is on order. */
export const typedLine = (format, product, { qty = null, unitCost = product.cost, note } = {}) => ({
    key: nanoid(),
    productId: product.id,
    name: product.name,
    unit: product.unit,
    tracksExpiry: product.tracksExpiry,
    qty: format.quantityText(qty),
    unitCost: format.amountText(unitCost),
    expiry: null,
    note,
});

/** The lines of a record that has its `products` by id. `more(line)` may change what each starts with. */
export const typedLinesOf = (format, { products }, lines, more) =>
    lines.map(line =>
        typedLine(format, products[line.productId] ?? { id: line.productId, name: line.name }, {
            ...line,
            ...more?.(line),
        }),
    );

const readLine = (format, line) => {
    const read = (field, parse) => {
        try {
            return parse(line[field]);
        } catch (error) {
            throw Object.assign(error, { field });
        }
    };
    return {
        productId: line.productId,
        expiry: line.expiry,
        qty: read("qty", format.parseQuantity),
        unitCost: read("unitCost", format.parseAmount),
    };
};

/** What a line comes to so far: nothing, while it cannot be read. */
export const amountSoFar = (format, line) => {
    try {
        const read = readLine(format, line);
        return read.qty > 0 && read.unitCost > 0 ? lineCost(read) : 0;
    } catch {
        return 0;
    }
};

/**
 * Gives `withLines(typed, action)`, which calls `action` with the lines as numbers and points a
 * refusal at the typed line that it is about. With `optional`, a blank or zero quantity skips its line.
 */
export const useLines = ({ optional = false } = {}) => {
    const format = useFormat();
    return async (typed, action) => {
        const kept = typed
            .map((line, index) => {
                try {
                    return { index, line: readLine(format, line) };
                } catch (error) {
                    throw Object.assign(error, { field: `lines.${index}.${error.field}` });
                }
            })
            .filter(({ line }) => !optional || line.qty);
        if (kept.length === 0 && typed.length > 0) throw new Refusal("required", {}, "lines.0.qty");
        try {
            return await action(kept.map(({ line }) => line));
        } catch (error) {
            error.field &&= error.field.replace(
                /^lines\.(\d+)/,
                (_, n) => `lines.${kept[n].index}`,
            );
            throw error;
        }
    };
};

export const totalSoFar = (format, lines) => sum(lines, line => amountSoFar(format, line));
