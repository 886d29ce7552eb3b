import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../Components";
import { worksAlone } from "../../Config/people";
import { dotted } from "../../Config/phrases";
import { useFormat, useLocationName, useShop } from "../../Hooks";
import RowCard from "../contacts/RowCard";

const HUES = { in: "green", out: "orange" };

/** A payment, or its reversal, which takes the amount back on its own day. */
const PaymentCard = ({ doc }) => {
    const { t } = useTranslation("money");
    const { navigate } = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const payment = doc.target ?? doc;
    const location = useLocationName(payment.locationId);
    const { closeId } = payment;
    const name = !worksAlone(shop) && shop.nameOf(doc);
    const hue = doc.target ? "red" : HUES[payment.direction];
    const cameIn = (payment.direction === "in") !== Boolean(doc.target);
    const status = doc.target
        ? "reversal"
        : doc.reversed && (doc.isMistake ? "mistake" : "reversed");
    const open = () =>
        navigate(closeId ? "TillClose" : "PaymentReceipt", { id: closeId ?? payment.id });
    return (
        <RowCard stripe={doc.reversed ? "grey" : hue} onPress={open}>
            <ListRow
                title={
                    closeId
                        ? t(`payments.till.${payment.direction}`)
                        : (payment.contactName ?? payment.reference ?? payment.number)
                }
                subtitle={dotted(
                    status && t(`payments.${status}`),
                    doc.reason,
                    format.method(payment.method),
                    payment.contactName && payment.reference,
                    name && t("payments.by", { name }),
                    location,
                )}
                value={`${cameIn ? "+" : "−"}${format.money(payment.amount)}`}
                valueTone={doc.reversed ? "muted" : hue}
                valueCaption={format.date(doc.date)}
            />
        </RowCard>
    );
};

export default PaymentCard;
