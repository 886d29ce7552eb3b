import { useContext, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { colors, hues, radii, sizes, space, strokes } from "../../Config/theme";
import Column from "../layout/Column";
import { styleBy } from "../layout/sharedStyles";
import { Reveal } from "../page/Scroller";
import Text from "../display/Text";

const atLeast = styleBy(minWidth => ({ minWidth }));

/** The label above any input, and its hint or error beneath. */
const Field = ({ label, hideLabel, required, hint, error, grow, minWidth, children }) => {
    const frame = useRef(null);
    const reveal = useContext(Reveal);
    const invalid = Boolean(error);
    useEffect(() => {
        if (invalid) reveal?.(frame.current);
    }, [invalid, reveal]);
    return (
        <Column ref={frame} gap="xs" grow={grow} style={atLeast(minWidth)}>
            {!hideLabel && (
                <Text variant="label">
                    {label}
                    {required && (
                        <Text aria-hidden tone="pink">
                            {" *"}
                        </Text>
                    )}
                </Text>
            )}
            {children}
            {invalid && (
                <Text role="alert" variant="tag" tone="pink">
                    {error}
                </Text>
            )}
            {Boolean(hint) && !error && (
                <Text variant="caption" tone="muted">
                    {hint}
                </Text>
            )}
        </Column>
    );
};

export const fieldStyles = StyleSheet.create({
    box: {
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.ms,
        borderRadius: radii.sm,
        borderWidth: strokes.thin,
        borderColor: colors.fieldBorder,
        backgroundColor: colors.surface,
    },
    active: { borderColor: colors.primary, boxShadow: `0 0 0 ${strokes.thin}px ${colors.primary}` },
    invalid: { borderColor: hues.pink.ink },
    trailing: { marginRight: -space.ms },
});

export default Field;
