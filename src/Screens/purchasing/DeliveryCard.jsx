import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { useFormat } from "../../Hooks";

const HUES = { paid: "green", partPaid: "orange", unpaid: "orange", overdue: "red" };

/** A delivery or a return to a supplier. */
const DeliveryCard = ({ doc, onPress }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const { kind, number, at, total, contactId, contactName, status, reversed, invoiceNumber } =
        doc;
    return (
        <TransactionCard
            icon={kind === "delivery" ? "truck-check-outline" : "keyboard-return"}
            hue="teal"
            title={contactName ?? t("delivery.noSupplier")}
            subtitle={`${number}\n${format.dateTime(at)}`}
            value={format.money(total)}
            pills={[
                reversed && { text: t("delivery.reversed"), hue: "red" },
                contactId &&
                    HUES[status] && { text: t(`delivery.status.${status}`), hue: HUES[status] },
                invoiceNumber && {
                    text: t("delivery.invoice", { number: invoiceNumber }),
                    hue: "grey",
                },
            ]}
            onPress={onPress}
        />
    );
};

export default DeliveryCard;
