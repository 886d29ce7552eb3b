import { Pressable, StyleSheet } from "react-native";
import { opacities } from "../Config/theme";

/** A Pressable that fades while it is held. On a phone no press takes the focus from a field. */
const PressArea = ({ keepsFocus: _, style, ...rest }) => (
    <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

const styles = StyleSheet.create({ pressed: { opacity: opacities.pressed } });

export default PressArea;
