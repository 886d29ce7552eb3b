import { StyleSheet, View } from "react-native";
import { spoken } from "../../Config/phrases";
import { colors, icons, radii, sizes, space } from "../../Config/theme";
import Field from "./Field";
import ListRow from "../lists/ListRow";

/** The whole row is the switch, so that the label can be tapped too. */
const SwitchField = ({ label, hint, error, value, onChange, disabled }) => (
    <Field hideLabel error={error}>
        <ListRow
            role="switch"
            label={spoken(label, hint)}
            aria-checked={Boolean(value)}
            disabled={disabled}
            title={label}
            subtitle={hint}
            chevron={false}
            onPress={() => onChange(!value)}
            right={
                <View style={[styles.track, value && styles.on]}>
                    <View style={styles.thumb} />
                </View>
            }
        />
    </Field>
);

const styles = StyleSheet.create({
    track: {
        width: sizes.control,
        padding: space.xxs,
        borderRadius: radii.pill,
        backgroundColor: colors.fieldBorder,
    },
    on: { alignItems: "flex-end", backgroundColor: colors.primary },
    thumb: {
        width: icons.lg,
        height: icons.lg,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
});

export default SwitchField;
