import { StyleSheet } from "react-native";
import { Card } from "../../Components";
import { space } from "../../Config/theme";

/** A card that is no taller than its one row needs, so that a small phone shows six of them. */
const RowCard = props => <Card style={styles.card} {...props} />;

const styles = StyleSheet.create({
    card: { paddingVertical: space.xs, paddingHorizontal: space.ms },
});

export default RowCard;
