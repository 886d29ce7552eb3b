import { StyleSheet, View } from "react-native";
import { DateRange, Row } from "../../Components";

/** A DateRange with a further filter beside it, which moves beneath dates that need the whole width. */
const PeriodRow = ({ children, ...range }) => {
    const { preset, from, to } = range.value;
    return (
        <Row wrap>
            <View style={preset === "custom" && from !== to ? styles.whole : styles.most}>
                <DateRange {...range} />
            </View>
            {children}
        </Row>
    );
};

const styles = StyleSheet.create({
    whole: { width: "100%" },
    most: { flexGrow: 1, flexShrink: 1, minWidth: "60%" },
});

export default PeriodRow;
