import { useFormat } from "../../Hooks";
import { Refusal } from "../../Rules/Refusal";
import { readLine } from "./typedLines";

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
            .filter(({ line }) => !optional || line.qty || line.free);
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
