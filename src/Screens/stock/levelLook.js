import { isLow } from "../../Rules/stock/stock";

/** The `key` of a level's words in the strings under `level`, and its `hue`. */
export const levelLook = ({ qty, reorderLevel }) => {
    if (qty < 0) return { key: "negative", hue: "red" };
    if (qty === 0) return { key: "out", hue: "red" };
    return isLow(qty, reorderLevel) ? { key: "low", hue: "orange" } : { key: "fine", hue: "green" };
};
