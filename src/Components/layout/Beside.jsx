import { StyleSheet, View } from "react-native";
import { sizes, space } from "../../Config/theme";
import { scaled } from "./scaled";
import { itemsAligned, styleBy } from "./sharedStyles";

const atLeast = styleBy(flexBasis => ({ flexBasis }));

/** Words with a `figure` at their right, which moves beneath them rather than squeeze them. */
const Beside = ({ figure, align = "center", style, children }) => (
    <View style={[styles.row, itemsAligned(align), style]}>
        <View style={[styles.words, atLeast(scaled(sizes.words))]}>{children}</View>
        {Boolean(figure) && <View style={styles.figure}>{figure}</View>}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
    words: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
    figure: { maxWidth: "100%", marginLeft: "auto", alignItems: "flex-end" },
});

export default Beside;
