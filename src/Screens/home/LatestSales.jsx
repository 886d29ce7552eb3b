import { useNavigation } from "@react-navigation/native";
import { Card, ListRow } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { dotted } from "../../Config/phrases";
import { useFormat } from "../../Hooks";

const t = wordsIn("home");

const LatestSales = ({ sales }) => {
    const { navigate } = useNavigation();
    const format = useFormat();
    return (
        <Card title={t("latest")}>
            {sales.map(({ id, number, at, contactName, total }) => (
                <ListRow
                    key={id}
                    icon="receipt-text-outline"
                    title={number}
                    subtitle={dotted(format.time(at), contactName)}
                    value={format.money(total)}
                    valueTone="blue"
                    onPress={() => navigate("Receipt", { id })}
                />
            ))}
        </Card>
    );
};

export default LatestSales;
