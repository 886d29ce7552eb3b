import { StyleSheet, Text } from "react-native";

/** Text that keeps to one line, and is drawn smaller where it would not fit. */
const OneLine = ({ style, ...rest }) => (
    <Text numberOfLines={1} adjustsFontSizeToFit style={[style, styles.line]} {...rest} />
);

// A set line height does not shrink with the type, so the platform could never make it fit.
const styles = StyleSheet.create({ line: { maxWidth: "100%", lineHeight: undefined } });

export default OneLine;
