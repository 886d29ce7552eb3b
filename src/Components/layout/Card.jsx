import { StyleSheet, View } from "react-native";
import { colors, hues, radii, shadows, space, strokes } from "../../Config/theme";
import Row from "./Row";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";
import { styleBy } from "./sharedStyles";

const striped = styleBy(hue => ({
    borderLeftWidth: strokes.stripe,
    borderLeftColor: hues[hue].bright,
}));

const Card = ({ title, action, stripe, selected, onPress, style, children, ...rest }) => {
    const look = [styles.card, stripe && striped(stripe), selected && styles.selected, style];
    const Frame = onPress ? Touchable : View;
    return (
        <Frame style={look} {...(onPress && { onPress })} {...rest}>
            {Boolean(title) && (
                <Row spread>
                    <Text role="heading" aria-level={2} variant="name" style={styles.title}>
                        {title}
                    </Text>
                    {action}
                </Row>
            )}
            {children}
        </Frame>
    );
};

const styles = StyleSheet.create({
    card: {
        backgroundColor: colors.surface,
        borderRadius: radii.md,
        borderWidth: strokes.thin,
        borderColor: colors.divider,
        padding: space.md,
        gap: space.sm,
        ...shadows.card,
    },
    selected: { borderColor: colors.primary, backgroundColor: hues.blue.tint },
    title: { flexShrink: 1 },
});

export default Card;
