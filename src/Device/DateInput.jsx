import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment";
import { Platform, Pressable, StyleSheet, Text, View } from "react-native";

const DAY = "YYYY-MM-DD";

// Pickers work in the phone's own time zone, and `new Date("2027-01-06")` would be UTC.
const dateOf = day => (day ? moment(day, DAY).toDate() : undefined);

const nearestToToday = (min, max) => {
    const today = moment().format(DAY);
    if (min && today < min) return min;
    return max && today > max ? max : today;
};

const DateInput = ({ value, onChange, min, max, label, style, textStyle, placeholder }) => {
    const shown = value ?? nearestToToday(min, max);
    const picker = {
        mode: "date",
        value: dateOf(shown),
        minimumDate: dateOf(min),
        maximumDate: dateOf(max),
        onValueChange: (event, date) => onChange(moment(date).format(DAY)),
    };
    const isIos = Platform.OS === "ios";

    // iOS has no dialog: its picker is the field itself, and cannot be empty.
    if (isIos && value) {
        return (
            <View style={[styles.box, style]}>
                <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
            </View>
        );
    }

    const text = value ? moment(value, DAY).format("ll") : placeholder;
    return (
        <Pressable
            accessibilityRole="button"
            accessibilityLabel={label}
            accessibilityValue={{ text }}
            onPress={() => (isIos ? onChange(shown) : DateTimePickerAndroid.open(picker))}
            style={({ pressed }) => [styles.box, style, pressed && styles.dimmed]}
        >
            <Text style={[textStyle, !value && styles.dimmed]}>{text}</Text>
        </Pressable>
    );
};

export default DateInput;

const styles = StyleSheet.create({
    box: { flexDirection: "row", alignItems: "center" },
    dimmed: { opacity: 0.7 },
});
