import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, fonts, opacities, radii, sizes, space, type } from "../../Config/theme";
import Field, { fieldStyles } from "./Field";
import Icon from "../display/Icon";
import Text from "../display/Text";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };
const KINDS = {
    email: { ...VERBATIM, inputMode: "email" },
    phone: { inputMode: "tel" },
    url: { ...VERBATIM, inputMode: "url" },
    code: VERBATIM,
    name: { autoCapitalize: "words", autoCorrect: false },
    integer: { inputMode: "numeric" },
};

const TextField = ({
    label,
    hideLabel,
    required,
    hint,
    error,
    grow,
    minWidth,
    value,
    onChange,
    kind,
    icon,
    prefix,
    suffix,
    right,
    pill,
    disabled,
    style,
    onFocus,
    onBlur,
    ...input
}) => {
    const [focused, setFocused] = useState(false);
    const track = (isFocused, listener) => event => {
        setFocused(isFocused);
        listener?.(event);
    };
    return (
        <Field {...{ label, hideLabel, required, hint, error, grow, minWidth }}>
            <View
                style={[
                    fieldStyles.box,
                    pill && styles.pill,
                    focused && fieldStyles.active,
                    Boolean(error) && fieldStyles.invalid,
                    disabled && styles.disabled,
                ]}
            >
                {icon && <Icon name={icon} size="md" tone={pill ? "blue" : "muted"} />}
                {Boolean(prefix) && (
                    <Text variant="large" tone="muted">
                        {prefix}
                    </Text>
                )}
                <TextInput
                    aria-label={label}
                    aria-required={required}
                    aria-invalid={Boolean(error)}
                    value={value ?? ""}
                    onChangeText={onChange}
                    readOnly={disabled}
                    placeholderTextColor={colors.placeholder}
                    onFocus={track(true, onFocus)}
                    onBlur={track(false, onBlur)}
                    style={[styles.input, input.multiline && styles.multiline, style]}
                    {...KINDS[kind]}
                    {...input}
                />
                {Boolean(suffix) && (
                    <Text tone="muted" lines={1}>
                        {suffix}
                    </Text>
                )}
                {right && <View style={fieldStyles.trailing}>{right}</View>}
            </View>
        </Field>
    );
};

const styles = StyleSheet.create({
    pill: { minHeight: sizes.header, borderRadius: radii.pill, paddingLeft: space.md },
    disabled: { backgroundColor: colors.background, opacity: opacities.pressed },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.target,
        padding: 0,
        fontFamily: fonts.regular,
        fontSize: type.large.fontSize,
        color: colors.text,
    },
    multiline: { minHeight: sizes.emblem, paddingVertical: space.sm, textAlignVertical: "top" },
});

export default TextField;
