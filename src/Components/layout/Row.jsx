import { StyleSheet, View } from "react-native";
import { gapped, itemsAligned } from "./sharedStyles";

const Row = ({ gap = "sm", align = "center", spread, wrap, style, ...rest }) => (
    <View
        style={[
            styles.row,
            gapped(gap),
            itemsAligned(align),
            spread && styles.spread,
            wrap && styles.wrap,
            style,
        ]}
        {...rest}
    />
);

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    spread: { justifyContent: "space-between" },
    wrap: { flexWrap: "wrap" },
});

export default Row;
