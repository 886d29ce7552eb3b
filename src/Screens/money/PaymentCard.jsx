import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { useFormat, useLocationName } from "../../Hooks";

const LOOKS = {
    in: { icon: "arrow-bottom-left", hue: "green" },
    out: { icon: "arrow-top-right", hue: "orange" },
    reversal: { icon: "cancel", hue: "red" },
};

/** A payment, or its reversal, which takes the amount back on its own day. */
const PaymentCard = ({ doc }) => {
    const { t } = useTranslation("money");
    const { navigate } = useNavigation();
    const format = useFormat();
    const payment = doc.target ?? doc;
    const location = useLocationName(payment.locationId);
    const look = LOOKS[doc.target ? "reversal" : payment.direction];
    return (
        <TransactionCard
            {...look}
            title={payment.contactName ?? payment.reference ?? payment.number}
            subtitle={[format.date(doc.date), doc.reason].filter(Boolean).join("\n")}
            value={format.money(doc.target ? -payment.amount : payment.amount)}
            valueTone={doc.reversed ? "muted" : look.hue}
            valueCaption={t(`payments.${payment.direction}`)}
            pills={[
                doc.target && { text: t("payments.reversal"), hue: "red" },
                doc.reversed && { text: t("payments.reversed"), hue: "red" },
                { text: t(`methods.${payment.method}`), hue: "blue" },
                location && { text: location },
            ]}
            onPress={() => navigate("PaymentReceipt", { id: payment.id })}
        />
    );
};

export default PaymentCard;
