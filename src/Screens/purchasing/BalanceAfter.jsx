import { useTranslation } from "react-i18next";
import { getAccount } from "../../Api/contacts/contacts";
import { Notice } from "../../Components";
import { useFormat, useShop, useShopQuery } from "../../Hooks";

/** What a supplier's balance will be once it has changed `by` so much. */
const BalanceAfter = ({ supplierId, by }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const { historyReady } = useShop();
    const supplier = useShopQuery(historyReady && supplierId && getAccount, supplierId).data;
    if (!supplier) return null;
    return (
        <Notice
            icon="scale-balance"
            title={t("balanceAfter", { name: supplier.name })}
            text={format.balance(supplier.balance + by, "supplier").text}
        />
    );
};

export default BalanceAfter;
