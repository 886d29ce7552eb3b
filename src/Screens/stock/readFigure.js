import { amountOf, ONE, sum } from "../../Rules/arithmetic";
import { LIMITS } from "../../Rules/limits";
import { insist } from "../../Rules/Refusal";

/** What was typed for a product's unit and its packs as `{ counted }`, or as the `{ error }` that refuses it. */
export const readFigure = ({ text, packs = [] }, format) => {
    try {
        const counted = sum([{ text, size: ONE }, ...packs], part => {
            const typed = format.parseQuantity(part.text) ?? 0;
            insist(typed >= 0, "notNegative");
            return amountOf(typed, part.size);
        });
        insist(counted <= LIMITS.qty, "tooLarge");
        return { counted };
    } catch (error) {
        return { error };
    }
};
