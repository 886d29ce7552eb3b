import { Text as NativeText } from "react-native";
import { inkOf, type } from "../Config/theme";

const Text = ({ variant = "body", tone = "text", align, lines, style, ...rest }) => (
    <NativeText
        numberOfLines={lines}
        maxFontSizeMultiplier={2}
        style={[type[variant], { color: inkOf(tone), textAlign: align }, style]}
        {...rest}
    />
);

export default Text;
