import { Pressable, StyleSheet } from "react-native";
import { opacities, sizes } from "../../Config/theme";

const Touchable = ({ label, role = "button", disabled, onPress, style, ...rest }) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={disabled}
        onPress={() => onPress()}
        style={({ pressed }) => [
            styles.target,
            style,
            pressed && styles.pressed,
            disabled && styles.disabled,
        ]}
        {...rest}
    />
);

const styles = StyleSheet.create({
    target: { minHeight: sizes.target, minWidth: sizes.target },
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});

export default Touchable;
