import { nanoid } from "nanoid";
import { ONE, scale } from "../../Rules/arithmetic";
import { sizeOf } from "../../Rules/products/packs";
import { atPrice, qtyWithFree } from "../../Rules/purchasing/bill";
import { Refusal } from "../../Rules/Refusal";

// A form keeps its lines as typed. A line is charged at its starting `price` until someone types its
// `unitCost` or its `amount`, and then by the one of those that was typed last.

const inUnits = (count, pack) => count && scale(count, sizeOf({ pack }), ONE);

const inPack = (qty, pack) => qty && scale(qty, ONE, sizeOf({ pack }));

/** A line that an order or a delivery suggests has a `note` of how much, and may be left blank. */
export const typedLine = (format, product, { qty = null, pack: wanted, price, ...more }) => {
    // Five pieces of a carton of 24 have no exact figure in cartons.
    const pack = inUnits(inPack(qty, wanted), wanted) === qty ? (wanted ?? null) : null;
    const { id, name, unit, packs = [], tracksExpiry, archived, batches } = product;
    return {
        key: nanoid(),
        ...{ productId: id, name, unit, tracksExpiry, archived, batches, pack, price },
        // An order keeps its own copy of a pack that has since been changed or removed.
        packs: [...new Map([...packs, pack].filter(Boolean).map(one => [one.id, one])).values()],
        qty: format.quantityText(inPack(qty, pack)),
        free: "",
        expiry: more.expiry,
        note: more.note,
    };
};

/** Lines, each with its `price`, of a record that has its `products` by id. */
export const typedLinesOf = (format, { products }, lines) =>
    lines.map(line =>
        typedLine(
            format,
            products[line.productId] ?? { id: line.productId, name: line.name },
            line,
        ),
    );

/** A typed line as the Api takes it. A figure that cannot be read throws, naming its `field`. */
const readLine = (format, line) => {
    const read = (field, parse) => {
        try {
            return parse(line[field]);
        } catch (error) {
            throw Object.assign(error, { field });
        }
    };
    const { productId, pack, expiry, price } = line;
    const free = inUnits(read("free", format.parseQuantity), pack);
    const qty = inUnits(read("qty", format.parseQuantity), pack) ?? (free ? 0 : null);
    const typed = ["amount", "unitCost"].find(field => line[field] !== undefined);
    return {
        ...{ productId, pack, expiry, qty, free },
        ...(typed
            ? { [typed]: read(typed, format.parseAmount) }
            : atPrice({ qty: qty ?? 0, pack }, price)),
    };
};

/** A line as numbers, or null while it cannot be read or has no quantity. */
export const lineSoFar = (format, line) => {
    try {
        const read = readLine(format, line);
        const figure = read.amount ?? read.unitCost;
        return read.qty >= 0 && qtyWithFree(read) > 0 && Number.isInteger(figure) && figure >= 0
            ? read
            : null;
    } catch {
        return null;
    }
};

export const linesSoFar = (format, lines) =>
    lines.map(line => lineSoFar(format, line)).filter(Boolean);

/** Calls `action` with the lines as numbers, and points a refusal at the typed line that it is about. */
export const withLines = async (format, typed, action) => {
    const kept = typed
        .map((line, index) => {
            try {
                return { index, line: readLine(format, line) };
            } catch (error) {
                throw Object.assign(error, { field: `lines.${index}.${error.field}` });
            }
        })
        .filter(({ index, line }) => !typed[index].note || line.qty || line.free);
    if (kept.length === 0 && typed.length > 0) throw new Refusal("required", {}, "lines.0.qty");
    try {
        return await action(kept.map(({ line }) => line));
    } catch (error) {
        error.field &&= error.field.replace(/^lines\.(\d+)/, (_, n) => `lines.${kept[n].index}`);
        throw error;
    }
};
