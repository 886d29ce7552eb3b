import { useTranslation } from "react-i18next";
import { getAccount } from "../../Api/contacts";
import { listOpenBills } from "../../Api/ledger";
import { LoadedPage } from "../../Components";
import { useShopQuery } from "../../Hooks";
import PaymentForm from "./PaymentForm";

const loadAccount = async (shop, id) => ({
    account: await getAccount(shop, id),
    bills: await listOpenBills(shop, id),
});

const Payment = ({ route }) => {
    const { t } = useTranslation("contacts");
    const query = useShopQuery(loadAccount, route.params.contactId);
    return (
        <LoadedPage title={t("payment.title")} query={query}>
            {data => <PaymentForm {...data} />}
        </LoadedPage>
    );
};

export default Payment;
