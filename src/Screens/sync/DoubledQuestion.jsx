import { useTranslation } from "react-i18next";
import { bookAsPayment, discardItem } from "../../Api/sync/outbox";
import { Button, Column, Notice } from "../../Components";
import { useAction, useFormat, useShop } from "../../Hooks";

/** Another device voided or reversed this first. Money may have been handed back at both. */
const DoubledQuestion = ({ item: { seq, remedies, document } }) => {
    const { t } = useTranslation("sync");
    const shop = useShop();
    const format = useFormat();
    const { run, busy } = useAction(answer => answer(shop, seq));
    const asks = remedies.payOut > 0 && shop.can("recordMoney");
    const name = document?.target.contactName;
    const text = asks
        ? t("sync.doneTwice.asked", { amount: format.money(remedies.payOut) })
        : t("sync.doneTwice.told");
    const shared = { small: true, kind: "tint", disabled: busy };
    return (
        <Column gap="sm">
            <Notice
                hue="orange"
                text={asks && name ? `${text} ${t("sync.doneTwice.owed", { name })}` : text}
            />
            {asks && (
                <Button
                    {...shared}
                    title={t("sync.doneTwice.yes")}
                    onPress={() => run(bookAsPayment)}
                />
            )}
            {shop.can("useSettings") && (
                <Button
                    {...shared}
                    title={t(asks ? "sync.doneTwice.no" : "close")}
                    onPress={() => run(discardItem)}
                />
            )}
        </Column>
    );
};

export default DoubledQuestion;
