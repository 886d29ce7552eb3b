import { insist } from "../../Rules/Refusal";

/** A typed count as `{ counted }`, or as the `{ error }` that refuses it. */
export const readFigure = (text, format) => {
    try {
        const counted = format.parseQuantity(text);
        insist(counted >= 0, "notNegative");
        return { counted };
    } catch (error) {
        return { error };
    }
};
