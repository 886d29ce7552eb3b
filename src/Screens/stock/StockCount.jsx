import { useTranslation } from "react-i18next";
import { readCount } from "../../Api/stock/counting";
import { LoadedPage } from "../../Components";
import { useLocation, useShop, useShopQuery } from "../../Hooks";
import CountSheet from "./CountSheet";

const StockCount = () => {
    const { t } = useTranslation("stock");
    const { historyReady } = useShop();
    const locationId = useLocation().id;
    const query = useShopQuery(historyReady && readCount, locationId);
    return (
        <LoadedPage query={query} title={t("count.title")}>
            {kept => <CountSheet key={locationId} locationId={locationId} kept={kept} />}
        </LoadedPage>
    );
};

export default StockCount;
