import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";

/** Words with a `figure` at their right, which moves beneath them if they would lose their `share`. */
const Beside = ({ figure, share = "50%", align = "center", style, children }) => (
    <View style={[styles.row, { alignItems: align }, style]}>
        <View style={[styles.words, { flexBasis: share }]}>{children}</View>
        {Boolean(figure) && <View style={styles.figure}>{figure}</View>}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
    words: { flexGrow: 1, gap: space.xxs },
    figure: { maxWidth: "100%", marginLeft: "auto", alignItems: "flex-end" },
});

export default Beside;
