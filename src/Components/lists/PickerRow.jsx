import { StyleSheet } from "react-native";
import { colors, hues, radii, space } from "../../Config/theme";
import Icon from "../display/Icon";
import ListRow from "./ListRow";

const PickerRow = ({ selected, ...row }) => (
    <ListRow
        chevron={false}
        aria-current={selected}
        right={selected && <Icon name="check" size="md" tone="blue" />}
        style={[styles.row, selected && styles.selected]}
        {...row}
    />
);

const styles = StyleSheet.create({
    row: {
        padding: space.sm,
        borderRadius: radii.sm,
        borderLeftWidth: space.xs,
        borderLeftColor: colors.clear,
        marginHorizontal: -space.xs,
    },
    selected: { backgroundColor: hues.blue.tint, borderLeftColor: colors.primary },
});

export default PickerRow;
