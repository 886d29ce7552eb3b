import Card from "./Card";
import ListRow from "./ListRow";
import Pill from "./Pill";
import Row from "./Row";

const TransactionCard = ({
    icon = "receipt-text-outline",
    valueTone = "blue",
    pills = [],
    onPress,
    children,
    ...row
}) => {
    const shown = pills.filter(Boolean);
    return (
        <Card onPress={onPress}>
            <ListRow icon={icon} valueTone={valueTone} chevron={Boolean(onPress)} {...row} />
            {shown.length > 0 && (
                <Row wrap gap="xs">
                    {shown.map(pill => (
                        <Pill key={pill.text} {...pill} />
                    ))}
                </Row>
            )}
            {children}
        </Card>
    );
};

export default TransactionCard;
