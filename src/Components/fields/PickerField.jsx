import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spoken } from "../../Config/phrases";
import { colors, hues, radii, space } from "../../Config/theme";
import Field, { fieldStyles } from "./Field";
import Icon from "../display/Icon";
import IconButton from "../buttons/IconButton";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

/** A closed picker: what is chosen, or an invitation to choose. */
const PickerField = ({ text, detail, placeholder, icon, onPress, onClear, disabled, ...field }) => {
    const { t } = useTranslation();
    const { label, error } = field;
    const shown = text || (placeholder ?? t("choose"));
    const clearable = Boolean(text && onClear);
    return (
        <Field {...field}>
            <View
                style={[
                    fieldStyles.box,
                    styles.box,
                    Boolean(text) && styles.chosen,
                    Boolean(error) && fieldStyles.invalid,
                ]}
            >
                <Touchable
                    label={spoken(label, shown, detail)}
                    disabled={disabled}
                    onPress={onPress}
                    style={styles.opener}
                >
                    {icon && <Icon name={icon} size="md" tone={text ? "blue" : "muted"} />}
                    <View style={styles.words}>
                        <Text
                            variant="large"
                            tone={text ? "text" : "muted"}
                            lines={field.hideLabel ? 1 : undefined}
                        >
                            {shown}
                        </Text>
                        {Boolean(detail) && (
                            <Text variant="caption" tone="muted">
                                {detail}
                            </Text>
                        )}
                    </View>
                    {!clearable && <Icon name="chevron-down" size="md" />}
                </Touchable>
                {clearable && (
                    <IconButton
                        icon="close-circle"
                        label={t("clearField", { label })}
                        onPress={onClear}
                    />
                )}
            </View>
        </Field>
    );
};

const styles = StyleSheet.create({
    box: { paddingHorizontal: 0, gap: 0, borderRadius: radii.sm },
    chosen: { borderColor: colors.primary, backgroundColor: hues.blue.tint },
    opener: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.ms,
        paddingVertical: space.xs,
    },
    words: { flex: 1 },
});

export default PickerField;
