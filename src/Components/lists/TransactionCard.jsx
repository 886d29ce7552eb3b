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
    <Card onPress={onPress}>
        <ListRow icon={icon} valueTone={valueTone} chevron={Boolean(onPress)} {...row} />
        <Pills pills={pills} />
        {children}
    </Card>
);

export default TransactionCard;
