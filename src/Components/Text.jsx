import { Text as NativeText } from "react-native";
import { inkOf, type } from "../Config/theme";

// A longer figure in the largest type would break in the middle of its digits on a small phone.
const LONGEST_DISPLAY = 14;

const fitting = (variant, text) =>
    variant === "display" && text?.length > LONGEST_DISPLAY ? "title" : variant;

const Text = ({ variant = "body", tone = "text", align, lines, style, ...rest }) => (
    <NativeText
        numberOfLines={lines}
        maxFontSizeMultiplier={2}
        style={[
            type[fitting(variant, rest.children)],
            { color: inkOf(tone), textAlign: align },
            style,
        ]}
        {...rest}
    />
);

export default Text;
