import { StyleSheet } from "react-native";
import { opacities, sizes } from "../../Config/theme";
import PressArea from "../../Device/PressArea";
import { shieldTap } from "./TapShield";

/** `repeats` is for a control that people tap again and again, such as a stepper. */
const Touchable = ({ label, role = "button", repeats, disabled, onPress, style, ...rest }) => (
    <PressArea
        role={role}
        aria-label={label}
        disabled={disabled}
        keepsFocus={repeats}
        onPress={event => {
            if (!repeats) shieldTap(event?.nativeEvent);
            onPress();
        }}
        style={[styles.target, style, disabled && styles.disabled]}
        {...rest}
    />
);

const styles = StyleSheet.create({
    target: { minHeight: sizes.target, minWidth: sizes.target },
    disabled: { opacity: opacities.disabled },
});

export default Touchable;
