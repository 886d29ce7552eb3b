import { StyleSheet, View } from "react-native";
import LinearGradient from "react-native-linear-gradient";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

// On iOS the native gradient misplaces children that change, so it lies behind them and has none.
const Gradient = ({ colors, style, children }) => (
    <View style={[style, styles.clipped]}>
        <LinearGradient
            colors={colors}
            start={TOP_LEFT}
            end={BOTTOM_RIGHT}
            style={StyleSheet.absoluteFill}
        />
        {children}
    </View>
);

const styles = StyleSheet.create({ clipped: { overflow: "hidden" } });

export default Gradient;
