import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, ListRow } from "../../Components";
import { dotted } from "../../Config/phrases";
import { useFormat } from "../../Hooks";

const LatestSales = ({ sales }) => {
    const { t } = useTranslation("home");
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
