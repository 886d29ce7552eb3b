import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { statusPill } from "../../Config/statusPill";
import { useFormat } from "../../Hooks";
import { whenOf } from "../../Paper/receipt";

/** The head of a delivery, or of a return to a supplier. */
const DeliveryCard = ({ doc }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const { kind, number, total, contactId, contactName, reversed, invoiceNumber } = doc;
    return (
        <TransactionCard
            icon={kind === "delivery" ? "truck-check-outline" : "keyboard-return"}
            hue="teal"
            title={contactName ?? t("delivery.noSupplier")}
            subtitle={`${number}\n${whenOf(doc, format)}`}
            value={format.money(total)}
            pills={[
                reversed && { text: t("delivery.reversed"), hue: "red" },
                contactId && !reversed && statusPill(doc),
                invoiceNumber && {
                    text: t("delivery.invoice", { number: invoiceNumber }),
                    hue: "grey",
                },
            ]}
        />
    );
};

export default DeliveryCard;
