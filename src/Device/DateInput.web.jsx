import { StyleSheet, unstable_createElement as createElement, View } from "react-native";

// Without a maximum, browsers take years of six digits.
const LAST_DATE = "9999-12-31";

const DateInput = ({ value, onChange, min, max, label, style, textStyle, placeholder }) => (
    <View style={[styles.box, style]}>
        {createElement("input", {
            type: "date",
            "aria-label": label,
            value: value ?? "",
            min: min ?? undefined,
            max: max ?? LAST_DATE,
            placeholder,
            onChange: event => onChange(event.target.value || null),
            style: [styles.input, textStyle],
        })}
    </View>
);

export default DateInput;

const styles = StyleSheet.create({
    box: { justifyContent: "center" },
    input: {
        flexGrow: 1,
        width: "100%",
        padding: 0,
        borderWidth: 0,
        backgroundColor: "transparent",
    },
});
