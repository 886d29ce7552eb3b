import { useNavigation } from "@react-navigation/native";
import { Card, ListRow } from "../../Components";

/** Rows that each open another record, whose screen and id are their `opens`. Nothing without rows. */
const RelatedCard = ({ rows }) => {
    const { push } = useNavigation();
    const shown = rows.filter(Boolean);
    if (shown.length === 0) return null;
    return (
        <Card>
            {shown.map(({ opens: [screen, id] = [], ...row }, index) => (
                <ListRow key={index} hue="teal" onPress={() => push(screen, { id })} {...row} />
            ))}
        </Card>
    );
};

export default RelatedCard;
