import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, hues, inkOf, radii, sizes, space, strokes } from "../../Config/theme";
import Icon from "../display/Icon";
import Text from "../display/Text";
import { edged, filled, styleBy } from "../layout/sharedStyles";
import Touchable from "./Touchable";

const LOOKS = {
    solid: ({ ink }) => [filled(ink), edged(ink)],
    outline: ({ ink }) => [filled(colors.surface), edged(ink)],
    tint: ({ tint, edge }) => [filled(tint), edged(edge)],
    text: () => edged(colors.clear),
};

// Grown from its own width, so that a long title takes room from a short one beside it.
const grown = styleBy(share => ({ flexGrow: Number(share), flexShrink: 1 }));

const Button = ({
    title,
    icon,
    kind = "solid",
    hue = "blue",
    small,
    pill,
    grow,
    busy,
    disabled,
    style,
    ...rest
}) => {
    const tone = kind === "solid" ? "white" : hue;
    return (
        <Touchable
            label={title}
            aria-busy={busy}
            disabled={disabled || busy}
            style={[
                styles.button,
                LOOKS[kind](hues[hue]),
                small && styles.small,
                pill && styles.pill,
                grow && grown(grow),
                style,
            ]}
            {...rest}
        >
            {busy ? (
                <ActivityIndicator aria-hidden color={inkOf(tone)} />
            ) : (
                icon && <Icon name={icon} size="md" tone={tone} />
            )}
            <Text
                variant="strong"
                tone={tone}
                align="center"
                style={[styles.title, kind === "solid" && !small && styles.capitals]}
            >
                {title}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
        paddingHorizontal: space.ms,
        paddingVertical: space.xs,
        borderRadius: radii.md,
        borderWidth: strokes.medium,
    },
    small: {
        minHeight: sizes.target,
        paddingHorizontal: space.sm,
        gap: space.xs,
        borderRadius: radii.sm,
    },
    pill: { borderRadius: radii.pill, paddingHorizontal: space.md },
    title: { flexShrink: 1 },
    capitals: { textTransform: "uppercase" },
});

export default Button;
