import { StyleSheet } from "react-native";
import { hues, radii, space, strokes } from "../../Config/theme";
import Icon from "../display/Icon";
import Text from "../display/Text";
import { edged, filled } from "../layout/sharedStyles";
import Touchable from "./Touchable";

const ActionTile = ({ icon, label, hue = "blue", solid, ...rest }) => {
    const { ink, tint, edge } = hues[hue];
    const tone = solid ? "white" : hue;
    return (
        <Touchable
            label={label}
            style={[styles.tile, filled(solid ? ink : tint), edged(solid ? ink : edge)]}
            {...rest}
        >
            <Icon name={icon} size={solid ? "lg" : "xl"} tone={tone} />
            <Text figure variant="tag" tone={tone} align="center">
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: "center",
        gap: space.xs,
        paddingVertical: space.ms,
        paddingHorizontal: space.xxs,
        borderRadius: radii.md,
        borderWidth: strokes.medium,
    },
});

export default ActionTile;
