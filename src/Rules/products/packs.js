import * as v from "valibot";
import { ONE, scale } from "../arithmetic.js";
import * as f from "../fields.js";

// A line's `qty` is always in thousandths of its product's own unit. With a `pack`, which is
// `{ id, name, size }`, the line's price or cost is that of one pack, and it is shown in packs.

/** How much of the product's unit the line's price is for. */
export const sizeOf = line => line.pack?.size ?? ONE;

/** What a line comes to at `price` for one unit or pack. */
export const amountAt = (line, price) => scale(line.qty, price, sizeOf(line));

/** The copy of a product's pack that a line keeps. */
export const packCopy = ({ id, name, size }) => ({ id, name, size });

export const packField = v.optional(
    v.strictObject({ id: f.id, name: f.name, size: f.positiveQty }),
);
