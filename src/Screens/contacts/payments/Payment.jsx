import { useTranslation } from "react-i18next";
import { getAccount } from "../../../Api/contacts/contacts";
import { listOpenBills } from "../../../Api/contacts/ledger";
import { LoadedPage } from "../../../Components";
import { useShopQuery } from "../../../Hooks";
import PaymentForm from "./PaymentForm";

const loadAccount = async (shop, id) => ({
    account: await getAccount(shop, id),
    bills: await listOpenBills(shop, id),
});

/** A payment on an account. With a `billId`, it starts as the payment of that bill. */
const Payment = ({ route }) => {
    const { t } = useTranslation("contacts");
    const { contactId, billId } = route.params;
    const query = useShopQuery(loadAccount, contactId);
    return (
        <LoadedPage title={t("payment.title")} query={query}>
            {data => <PaymentForm {...data} billId={billId} />}
        </LoadedPage>
    );
};

export default Payment;
