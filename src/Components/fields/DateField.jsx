import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, sizes, type } from "../../Config/theme";
import DateInput from "../../Device/DateInput";
import Field, { fieldStyles } from "./Field";
import IconButton from "../buttons/IconButton";

const DateField = ({ value, onChange, min, max, clearable, ...field }) => {
    const { t } = useTranslation();
    const { label, error } = field;
    return (
        <Field {...field}>
            <View style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}>
                <DateInput
                    label={label}
                    value={value || null}
                    min={min}
                    max={max}
                    onChange={onChange}
                    placeholder={t("choose")}
                    style={styles.input}
                    textStyle={styles.text}
                />
                {Boolean(clearable && value) && (
                    <IconButton
                        icon="close-circle"
                        label={t("clearField", { label })}
                        onPress={() => onChange(null)}
                        style={fieldStyles.trailing}
                    />
                )}
            </View>
        </Field>
    );
};

const styles = StyleSheet.create({
    input: { flex: 1, minHeight: sizes.target },
    text: { ...type.large, color: colors.text },
});

export default DateField;
