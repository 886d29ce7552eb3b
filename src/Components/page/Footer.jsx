import { StyleSheet, View } from "react-native";
import { colors, column, space, strokes } from "../../Config/theme";
import { paddedBelow } from "../layout/sharedStyles";

const Footer = ({ inset = 0, children }) =>
    children ? (
        <View style={[styles.bar, paddedBelow(inset)]}>
            <View style={styles.content}>{children}</View>
        </View>
    ) : (
        <View style={paddedBelow(inset)} />
    );

const styles = StyleSheet.create({
    bar: {
        borderTopWidth: strokes.thin,
        borderTopColor: colors.divider,
        backgroundColor: colors.surface,
    },
    content: { ...column, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.ms },
});

export default Footer;
