import { useTranslation } from "react-i18next";
import { getDocument } from "../../../Api/documents";
import { listSettledBills } from "../../../Api/contacts/ledger";
import { EmptyState, LoadedPage, Page } from "../../../Components";
import { useShopQuery } from "../../../Hooks";
import PaymentView from "./PaymentView";

const loadReceipt = async (shop, id) => {
    const doc = await getDocument(shop, id);
    return doc && { doc, bills: await listSettledBills(shop, id) };
};

/** A payment or a write-off. */
const PaymentReceipt = ({ route }) => {
    const { t } = useTranslation("contacts");
    const title = t("entries.payment");
    return (
        <LoadedPage title={title} query={useShopQuery(loadReceipt, route.params.id)}>
            {({ doc, bills }) =>
                doc.partial ? (
                    <Page title={title}>
                        <EmptyState
                            icon="lock-outline"
                            title={t("receipt.hidden")}
                            hint={t("receipt.hiddenHint")}
                        />
                    </Page>
                ) : (
                    <PaymentView doc={doc} bills={bills} />
                )
            }
        </LoadedPage>
    );
};

export default PaymentReceipt;
