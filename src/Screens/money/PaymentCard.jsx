import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { worksAlone } from "../../Config/people";
import { dotted, stacked } from "../../Config/phrases";
import { useFormat, useLocationName, useShop } from "../../Hooks";

const LOOKS = {
    in: { icon: "arrow-bottom-left", hue: "green" },
    out: { icon: "arrow-top-right", hue: "orange" },
    reversal: { icon: "cancel", hue: "red" },
};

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
    const look = LOOKS[doc.target ? "reversal" : payment.direction];
    return (
        <TransactionCard
            {...look}
            title={
                closeId
                    ? t(`payments.till.${payment.direction}`)
                    : (payment.contactName ?? payment.reference ?? payment.number)
            }
            subtitle={stacked(
                dotted(format.date(doc.date), format.method(payment.method)),
                payment.contactName && payment.reference,
                dotted(name && t("payments.by", { name }), location),
                doc.reason,
            )}
            value={format.money(doc.target ? -payment.amount : payment.amount)}
            valueTone={doc.reversed ? "muted" : look.hue}
            valueCaption={t(`payments.${payment.direction}`)}
            pills={[
                doc.target && { text: t("payments.reversal"), hue: "red" },
                doc.reversed && {
                    text: t(doc.isMistake ? "payments.mistake" : "payments.reversed"),
                    hue: "red",
                },
            ]}
            onPress={() =>
                navigate(closeId ? "TillClose" : "PaymentReceipt", { id: closeId ?? payment.id })
            }
        />
    );
};

export default PaymentCard;
