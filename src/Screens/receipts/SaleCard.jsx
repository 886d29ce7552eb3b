import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { statusPill } from "../../Config/statusPill";
import { useFormat, useShop } from "../../Hooks";
import { whenOf } from "../../Paper/receipt";
import { minus } from "../../Rules/arithmetic";
import { methodsOf } from "../../Rules/selling/pricing";

const grey = text => ({ hue: "grey", text });

const salePills = (sale, { t, format }) => {
    const corrected = sale.reversal?.correctedBy;
    // Only a sale on credit is news when it is paid, and one that a return cleared was never paid.
    const noNews = sale.status === "paid" && (sale.paid === sale.total || sale.returned);
    return [
        ...methodsOf(sale).map(format.method).map(grey),
        corrected ? { hue: "orange", text: t("sales.corrected") } : !noNews && statusPill(sale),
        sale.returned && { hue: "orange", text: t(`sales.returned.${sale.returned}`) },
        sale.corrects && grey(t("sales.corrects", { number: sale.correctsNumber })),
    ];
};

const returnPills = ({ saleNumber, refund, method }, { t, format }) => [
    { hue: "orange", text: t("sales.returnOf", { number: saleNumber }) },
    refund > 0 && grey(format.method(method)),
];

/** A sale or a return in the list. */
const SaleCard = ({ sale, onPress }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    const isReturn = sale.kind === "return";
    const who = shop.can("seeAllSales") && shop.people.length > 1 && shop.nameOf(sale);
    return (
        <TransactionCard
            {...(isReturn && { icon: "keyboard-return", hue: "orange" })}
            title={sale.number}
            subtitle={[whenOf(sale, format), sale.contactName].filter(Boolean).join("\n")}
            value={format.money(isReturn ? minus(sale.total) : sale.total)}
            valueTone={sale.reversed ? "muted" : isReturn ? "orange" : "blue"}
            valueCaption={t("sales.lines", { count: sale.lines.length })}
            pills={[
                ...(isReturn ? returnPills : salePills)(sale, { t, format }),
                who && { ...grey(who), icon: "account-outline" },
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
