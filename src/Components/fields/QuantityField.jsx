import { Platform } from "react-native";
import { sizes, space, type } from "../../Config/theme";
import { scaled } from "../layout/scaled";
import TextField from "./TextField";

// A decimal pad has no minus key.
const SIGNED_KEYPAD = Platform.select({
    ios: "numbers-and-punctuation",
    android: "numeric",
    default: "default",
});

const DIGIT_WIDTH = 0.65 * type.large.fontSize;

/** In a Row that wraps, a long figure takes a line of its own, where none of its digits is hidden. */
const widthFor = (...texts) => {
    const width = scaled(Math.max(texts.join("").length * DIGIT_WIDTH, sizes.emblem));
    return Math.min(width + space.xl, sizes.longestField);
};

const QuantityField = ({ signed, unit, ...field }) => (
    <TextField
        keyboardType={signed ? SIGNED_KEYPAD : "decimal-pad"}
        selectTextOnFocus
        autoComplete="off"
        suffix={unit}
        minWidth={field.grow ? widthFor(field.prefix, field.value, unit) : undefined}
        {...field}
    />
);

export default QuantityField;
