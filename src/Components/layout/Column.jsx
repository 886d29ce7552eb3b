import { StyleSheet, View } from "react-native";
import { gaps, itemAligns } from "./sharedStyles";

const Column = ({ gap = "sm", align, grow, style, ...rest }) => (
    <View style={[gaps[gap], itemAligns[align], grow && styles.grow, style]} {...rest} />
);

const styles = StyleSheet.create({ grow: { flex: 1 } });

export default Column;
