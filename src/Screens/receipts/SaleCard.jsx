import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { statusPill } from "../../Config/statusPill";
import { useFormat } from "../../Hooks";
import { methodsOf } from "../../Rules/selling/pricing";

const SaleCard = ({ sale, onPress }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    return (
        <TransactionCard
            title={sale.number}
            subtitle={[format.dateTime(sale.at), sale.contactName].filter(Boolean).join("\n")}
            value={format.money(sale.total)}
            valueTone={sale.reversed ? "muted" : "blue"}
            valueCaption={t("lineCount", { count: sale.lines.length })}
            pills={[
                ...methodsOf(sale).map(method => ({ hue: "grey", text: t(`methods.${method}`) })),
                sale.status !== "paid" && statusPill(sale),
                sale.unsynced && {
                    hue: "blue",
                    icon: "cloud-upload-outline",
                    text: t("sales.unsynced"),
                },
            ]}
            onPress={onPress}
        />
    );
};

export default SaleCard;
