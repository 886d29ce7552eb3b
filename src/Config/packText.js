import { ONE, scale } from "../Rules/arithmetic.js";

/** A quantity in a product's packs, the largest first, and then its own unit: "3 Carton, 5 pcs". */
export const inPacks = (format, qty, { packs = [], unit }) => {
    const parts = [];
    let rest = qty;
    for (const { name, size } of [...packs].sort((a, b) => b.size - a.size)) {
        if (size <= ONE || rest < size) continue;
        parts.push(format.quantity(Math.floor(rest / size) * ONE, name));
        rest %= size;
    }
    if (rest !== 0 || parts.length === 0) parts.push(format.quantity(rest, unit));
    // Without a unit, "3 Carton, 5" would read as if something were missing.
    return parts.join(unit || rest === 0 ? ", " : " + ");
};

/** A line's quantity as it was traded: "2 Carton", or "1.5 kg" by the line's own `unit`. */
export const lineQuantity = (format, { qty, pack, unit }) =>
    pack ? format.quantity(scale(qty, ONE, pack.size), pack.name) : format.quantity(qty, unit);
