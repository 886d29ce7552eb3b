import { StyleSheet } from "react-native";
import { hues, radii, space } from "../../Config/theme";
import Icon from "./Icon";
import Row from "../layout/Row";
import { filled } from "../layout/sharedStyles";
import Text from "./Text";

const Pill = ({ text, hue = "grey", icon, solid }) => {
    const tone = solid ? "white" : hue;
    return (
        <Row gap="xs" style={[styles.pill, filled(hues[hue][solid ? "ink" : "tint"])]}>
            {icon && <Icon name={icon} size="sm" tone={tone} />}
            <Text variant="tag" tone={tone} lines={2} style={styles.text}>
                {text}
            </Text>
        </Row>
    );
};

const styles = StyleSheet.create({
    pill: {
        maxWidth: "100%",
        paddingHorizontal: space.sm,
        paddingVertical: space.xxs,
        borderRadius: radii.md,
    },
    text: { flexShrink: 1 },
});

export default Pill;
