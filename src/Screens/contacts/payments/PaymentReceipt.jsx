import { useTranslation } from "react-i18next";
import { getDocument } from "../../../Api/documents";
import { getRecovered, listSettledBills } from "../../../Api/contacts/ledger";
import { EmptyState, LoadedPage, Page } from "../../../Components";
import { useShopQuery } from "../../../Hooks";
import PaymentView from "./PaymentView";

const loadReceipt = async (shop, id) => {
    const doc = await getDocument(shop, id);
    return (
        doc && {
            doc,
            bills: await listSettledBills(shop, id),
            recovered: await getRecovered(shop, doc),
        }
    );
};

/** A payment, a write-off or a note. It is `fresh` when it has just been saved. */
const PaymentReceipt = ({ route }) => {
    const { t } = useTranslation("contacts");
    const title = t("entries.payment");
    return (
        <LoadedPage title={title} query={useShopQuery(loadReceipt, route.params.id)}>
            {receipt =>
                receipt.doc.partial ? (
                    <Page title={title}>
                        <EmptyState
                            icon="lock-outline"
                            title={t("receipt.hidden")}
                            hint={t("receipt.hiddenHint")}
                        />
                    </Page>
                ) : (
                    <PaymentView receipt={receipt} fresh={route.params.fresh} />
                )
            }
        </LoadedPage>
    );
};

export default PaymentReceipt;
