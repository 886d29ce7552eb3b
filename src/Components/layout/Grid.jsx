import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../Config/theme";

const Grid = ({ columns = 2, children }) => (
    <View style={styles.grid}>
        {Children.toArray(children).map(child => (
            <View
                key={child.key}
                style={[styles.cell, { width: `${Math.floor(1e4 / columns) / 100}%` }]}
            >
                {child}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
    cell: { padding: space.xs },
});

export default Grid;
