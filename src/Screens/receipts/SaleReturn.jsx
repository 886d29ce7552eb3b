import { useTranslation } from "react-i18next";
import { getDocument } from "../../Api/documents";
import { LoadedPage } from "../../Components";
import { useShopQuery } from "../../Hooks";
import ReturnLines from "./ReturnLines";

const SaleReturn = ({ route }) => {
    const { t } = useTranslation("selling");
    const query = useShopQuery(getDocument, route.params.saleId);
    return (
        <LoadedPage title={t("returning.action")} query={query}>
            {sale => <ReturnLines sale={sale} />}
        </LoadedPage>
    );
};

export default SaleReturn;
