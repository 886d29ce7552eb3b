import { useMemo } from "react";
import { getReceipt } from "../../Api/receipts/sales";
import { EmptyState, Loaded, Page } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useAfterwards, useShopQuery } from "../../Hooks";
import ReceiptView from "./ReceiptView";

const t = wordsIn("selling");

const asMade = sale => ({ ...sale, returns: [], open: sale.total - sale.paid });

const hasChanged = (sale, first) => sale.reversed || sale.returned || sale.open !== first.open;

/**
 * A sale or a return. `fresh` says that it has just been made, so its receipt is the original. The till
 * passes the sale that it `made`, which is drawn at once, and again only if something becomes of it.
 */
const Receipt = ({ route }) => {
    const { id, fresh, made } = route.params;
    const isTime = useAfterwards(Boolean(made));
    const query = useShopQuery((!made || isTime) && getReceipt, id);
    const first = useMemo(() => made && asMade(made), [made]);
    const doc = first && !(query.data && hasChanged(query.data, first)) ? first : query.data;
    if (doc && !doc.partial) return <ReceiptView key={id} doc={doc} fresh={fresh} />;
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
