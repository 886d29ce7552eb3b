import { useTranslation } from "react-i18next";
import { getDebt } from "../../../Api/contacts/rounds";
import { LoadedPage } from "../../../Components";
import { useShopQuery } from "../../../Hooks";
import EntryForm from "./EntryForm";

const TYPES = ["charge", "credit", "writeOff"];

/** Changes a balance with no goods or money. It starts as a `type` of those above. */
const AdjustBalance = ({ route }) => {
    const { t } = useTranslation("contacts");
    const { contactId, type = TYPES[0] } = route.params;
    const title = t("payment.adjust");
    return (
        <LoadedPage title={title} query={useShopQuery(getDebt, contactId)}>
            {account => (
                <EntryForm title={title} account={account} types={TYPES} start={{ type }} />
            )}
        </LoadedPage>
    );
};

export default AdjustBalance;
