import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";

const Column = ({ gap = "sm", align, grow, style, ...rest }) => (
    <View style={[{ gap: space[gap], alignItems: align }, grow && styles.grow, style]} {...rest} />
);

const styles = StyleSheet.create({ grow: { flex: 1 } });

export default Column;
