import { useTranslation } from "react-i18next";
import { getDebt } from "../../../Api/contacts/rounds";
import { LoadedPage } from "../../../Components";
import { useShop, useShopQuery } from "../../../Hooks";
import EntryForm from "./EntryForm";

/**
 * A payment on an account. It may start from a `billId`, an `amount`, a `method`, a `date` and a
 * `reference`, and may be for another `locationId` than the working one.
 */
const Payment = ({ route }) => {
    const { t } = useTranslation("contacts");
    const { contactId, ...start } = route.params;
    const types = useShop().can("recordMoney") ? ["pay", "refund"] : ["pay"];
    const title = t("payment.title");
    return (
        <LoadedPage title={title} query={useShopQuery(getDebt, contactId)}>
            {account => (
                <EntryForm {...{ title, account, types }} start={{ ...start, type: "pay" }} />
            )}
        </LoadedPage>
    );
};

export default Payment;
