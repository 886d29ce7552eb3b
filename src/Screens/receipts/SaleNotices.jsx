import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "../../Components";
import { useFormat } from "../../Hooks";

/** What has become of a sale, with the way to the record that it names. */
const SaleNotices = ({ doc }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const navigation = useNavigation();
    const { reversal } = doc;
    const date = reversal && format.dateTime(reversal.enteredAt ?? reversal.at);
    const opening = (id, number) => ({
        title: t("receipt.open", { number }),
        onPress: () => navigation.push("Receipt", { id }),
    });

    return (
        <>
            {reversal?.correctedBy && (
                <Notice
                    hue="orange"
                    title={t("receipt.corrected", { date })}
                    text={t("receipt.replacedBy", { number: reversal.correctedByNumber })}
                    action={opening(reversal.correctedBy, reversal.correctedByNumber)}
                />
            )}
            {reversal && !reversal.correctedBy && (
                <Notice
                    hue="red"
                    title={t("receipt.voided", { date })}
                    text={reversal.reason ?? t("billStatus.voided")}
                />
            )}
            {doc.corrects && (
                <Notice
                    text={t("receipt.replaces", { number: doc.correctsNumber })}
                    action={opening(doc.corrects, doc.correctsNumber)}
                />
            )}
            {doc.writtenOff > 0 && (
                <Notice
                    hue="orange"
                    title={t("receipt.writtenOff")}
                    text={t("receipt.writtenOffHint", { amount: format.money(doc.writtenOff) })}
                />
            )}
            {doc.saleId && (
                <Button
                    small
                    kind="tint"
                    icon="receipt-text-outline"
                    {...opening(doc.saleId, doc.saleNumber)}
                />
            )}
        </>
    );
};

export default SaleNotices;
