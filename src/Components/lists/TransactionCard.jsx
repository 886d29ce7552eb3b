import { StyleSheet } from "react-native";
import { space } from "../../Config/theme";
import Card from "../layout/Card";
import ListRow from "./ListRow";
import Pills from "../display/Pills";

const TransactionCard = ({
    icon = "receipt-text-outline",
    valueTone = "blue",
    pills = [],
    onPress,
    children,
    ...row
}) => (
    <Card onPress={onPress} style={styles.card}>
        <ListRow icon={icon} valueTone={valueTone} chevron={Boolean(onPress)} {...row} />
        <Pills pills={pills} />
        {children}
    </Card>
);

const styles = StyleSheet.create({
    card: { paddingVertical: space.sm, paddingHorizontal: space.ms, gap: space.xs },
});

export default TransactionCard;
