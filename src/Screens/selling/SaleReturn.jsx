import { useTranslation } from "react-i18next";
import { getDocument } from "../../Api/documents";
import { Loaded, Page } from "../../Components";
import { useShopQuery } from "../../Hooks";
import ReturnLines from "./ReturnLines";

const SaleReturn = ({ route }) => {
    const { t } = useTranslation("selling");
    const query = useShopQuery(getDocument, route.params.saleId);
    if (query.data) return <ReturnLines sale={query.data} />;
    return (
        <Page title={t("returning.action")}>
            <Loaded query={query}>{() => null}</Loaded>
        </Page>
    );
};

export default SaleReturn;
