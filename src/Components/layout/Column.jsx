import { StyleSheet, View } from "react-native";
import { gapped, itemsAligned } from "./sharedStyles";

const Column = ({ gap = "sm", align, grow, style, ...rest }) => (
    <View style={[gapped(gap), itemsAligned(align), grow && styles.grow, style]} {...rest} />
);

const styles = StyleSheet.create({ grow: { flex: 1 } });

export default Column;
