import { Pressable, StyleSheet } from "react-native";
import { opacities, sizes } from "../../Config/theme";
import { shieldTap } from "./TapShield";

/** `repeats` is for a control that people tap again and again, such as a stepper. */
const Touchable = ({ label, role = "button", repeats, disabled, onPress, style, ...rest }) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={disabled}
        onPress={event => {
            if (!repeats) shieldTap(event?.nativeEvent);
            onPress();
        }}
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
