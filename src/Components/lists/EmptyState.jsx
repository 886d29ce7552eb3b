import { StyleSheet, View } from "react-native";
import { hues, radii, sizes, space } from "../../Config/theme";
import Button from "../buttons/Button";
import Column from "../layout/Column";
import Icon from "../display/Icon";
import Text from "../display/Text";

const EmptyState = ({ icon = "magnify", hue = "grey", title, hint, action }) => (
    <Column align="center" style={styles.frame}>
        <View style={[styles.emblem, { backgroundColor: hues[hue].tint }]}>
            <Icon name={icon} size="xxl" tone={hue} />
        </View>
        <Text variant="name" align="center">
            {title}
        </Text>
        {Boolean(hint) && (
            <Text tone="muted" align="center">
                {hint}
            </Text>
        )}
        {action && <Button pill style={styles.action} {...action} />}
    </Column>
);

const styles = StyleSheet.create({
    frame: { paddingVertical: space.lg, paddingHorizontal: space.md },
    emblem: {
        width: sizes.emblem,
        height: sizes.emblem,
        borderRadius: radii.pill,
        alignItems: "center",
        justifyContent: "center",
    },
    action: { marginTop: space.sm },
});

export default EmptyState;
