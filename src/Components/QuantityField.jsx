import { Platform } from "react-native";
import TextField from "./TextField";

// A decimal pad has no minus key.
const SIGNED_KEYPAD = Platform.select({
    ios: "numbers-and-punctuation",
    android: "numeric",
    default: "default",
});

const QuantityField = ({ signed, unit, ...field }) => (
    <TextField
        keyboardType={signed ? SIGNED_KEYPAD : "decimal-pad"}
        selectTextOnFocus
        autoComplete="off"
        suffix={unit}
        {...field}
    />
);

export default QuantityField;
