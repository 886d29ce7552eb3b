import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../Config/theme";
import { styleBy } from "./sharedStyles";

const oneOf = styleBy(columns => ({ width: `${Math.floor(1e4 / columns) / 100}%` }));

const Grid = ({ columns = 2, children }) => (
    <View style={styles.grid}>
        {Children.toArray(children).map(child => (
            <View key={child.key} style={[styles.cell, oneOf(columns)]}>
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
