import { StyleSheet, View } from "react-native";
import { colors, strokes } from "../../Config/theme";

const Divider = () => <View style={styles.line} />;

const styles = StyleSheet.create({
    line: { height: strokes.thin, backgroundColor: colors.divider },
});

export default Divider;
