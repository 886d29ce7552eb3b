import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { dotted } from "../../Config/phrases";
import { statusPill } from "../../Config/statusPill";
import { useFormat } from "../../Hooks";
import { whenOf } from "../../Paper/receipt";

/** A delivery or a return to a supplier. In a list it leaves out the time, to stay short. */
const DeliveryCard = ({ doc, onPress }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const { kind, number, total, contactId, contactName, reversed, invoiceNumber } = doc;
    return (
        <TransactionCard
            icon={kind === "delivery" ? "truck-check-outline" : "keyboard-return"}
            hue="teal"
            title={contactName ?? t("delivery.noSupplier")}
            subtitle={
                onPress
                    ? dotted(number, format.date(doc.date))
                    : `${number}\n${whenOf(doc, format)}`
            }
            value={format.money(total)}
            pills={[
                reversed && { text: t("delivery.reversed"), hue: "red" },
                contactId && !reversed && statusPill(doc),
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
