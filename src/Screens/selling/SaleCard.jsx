import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { useFormat } from "../../Hooks";
import { methodsOf } from "../../Rules/sale";

const HUES = { partPaid: "orange", unpaid: "orange", overdue: "red", voided: "red" };

const SaleCard = ({ sale, onPress }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const hue = HUES[sale.status];
    return (
        <TransactionCard
            title={[sale.number, sale.contactName].filter(Boolean).join(" · ")}
            subtitle={format.dateTime(sale.at)}
            value={format.money(sale.total)}
            valueTone={sale.reversed ? "muted" : "blue"}
            valueCaption={t("lineCount", { count: sale.lines.length })}
            pills={[
                ...methodsOf(sale).map(method => ({ hue: "grey", text: t(`methods.${method}`) })),
                hue && { hue, text: t(`status.${sale.status}`) },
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
