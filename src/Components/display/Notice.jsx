import { StyleSheet } from "react-native";
import { hues, radii, space, strokes } from "../../Config/theme";
import Button from "../buttons/Button";
import IconButton from "../buttons/IconButton";
import Column from "../layout/Column";
import Icon from "./Icon";
import Row from "../layout/Row";
import Text from "./Text";

const ICONS = {
    red: "alert-circle-outline",
    orange: "alert-outline",
    green: "check-circle-outline",
};

/** An `action` is a button beneath the text. An `iconAction` stands beside it, and takes no line. */
const Notice = ({
    text,
    title,
    hue = "blue",
    icon = ICONS[hue] ?? "information-outline",
    action,
    iconAction,
}) => {
    if (!text) return null;
    return (
        <Row
            role={hue === "red" ? "alert" : "status"}
            align="flex-start"
            style={[
                styles.notice,
                { backgroundColor: hues[hue].tint, borderColor: hues[hue].edge },
            ]}
        >
            <Icon name={icon} size="md" tone={hue} />
            <Column grow gap="xs">
                {Boolean(title) && (
                    <Text variant="strong" tone={hue}>
                        {title}
                    </Text>
                )}
                <Text tone={hue}>{text}</Text>
                {action && (
                    <Button small kind="outline" hue={hue} style={styles.action} {...action} />
                )}
            </Column>
            {iconAction && <IconButton tone={hue} style={styles.corner} {...iconAction} />}
        </Row>
    );
};

const styles = StyleSheet.create({
    notice: { padding: space.ms, borderRadius: radii.md, borderWidth: strokes.thin },
    corner: { margin: -space.ms, marginLeft: 0 },
    action: { alignSelf: "flex-start", paddingHorizontal: space.ms },
});

export default Notice;
