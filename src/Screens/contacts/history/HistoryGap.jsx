import { useTranslation } from "react-i18next";
import { historyGap } from "../../../Api/contacts/history";
import { Notice } from "../../../Components";
import { useShop, useShopQuery } from "../../../Hooks";

const HistoryGap = () => {
    const { t } = useTranslation("contacts");
    const { historyReady } = useShop();
    const { data: gap } = useShopQuery(historyGap);
    return <Notice text={historyReady ? gap && t(`history.${gap}`) : t("stillLoading")} />;
};

export default HistoryGap;
