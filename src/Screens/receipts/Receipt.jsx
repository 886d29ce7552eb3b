import { useTranslation } from "react-i18next";
import { getReceipt } from "../../Api/receipts/sales";
import { EmptyState, Loaded, Page } from "../../Components";
import { useShopQuery } from "../../Hooks";
import ReceiptView from "./ReceiptView";

/** A sale or a return. `fresh` says that it has just been made, so its receipt is the original. */
const Receipt = ({ route }) => {
    const { t } = useTranslation("selling");
    const { id, fresh } = route.params;
    const query = useShopQuery(getReceipt, id);
    if (query.data && !query.data.partial)
        return <ReceiptView key={id} doc={query.data} fresh={fresh} />;
    return (
        <Page title={t("receipt.sale")}>
            <Loaded query={query}>
                {() => (
                    <EmptyState
                        icon="lock-outline"
                        title={t("receipt.notYours")}
                        hint={t("receipt.notYoursHint")}
                    />
                )}
            </Loaded>
        </Page>
    );
};

export default Receipt;
