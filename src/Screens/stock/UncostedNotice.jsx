import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getUncostedSales } from "../../Api/reports/productReports";
import { Notice } from "../../Components";
import { useFormat, useShopQuery } from "../../Hooks";

/** Says how much was sold with no cost in a report's `{ from, to, locationId }`, if anything was. */
const UncostedNotice = ({ filter }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const { navigate } = useNavigation();
    const { revenue } = useShopQuery(getUncostedSales, filter).data ?? {};
    if (!revenue) return null;
    return (
        <Notice
            hue="orange"
            text={t("uncosted.notice", { amount: format.money(revenue) })}
            action={{ title: t("uncosted.see"), onPress: () => navigate("UncostedSales", filter) }}
        />
    );
};

export default UncostedNotice;
