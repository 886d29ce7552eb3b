import { useTranslation } from "react-i18next";
import { TransactionCard } from "../../Components";
import { dotted } from "../../Config/phrases";
import { statusPill } from "../../Config/statusPill";
import { useFormat, useShop } from "../../Hooks";
import { whenOf } from "../../Paper/receipt";
import { minus } from "../../Rules/arithmetic";
import { methodsOf } from "../../Rules/selling/pricing";

const salePills = (sale, t) => {
    const corrected = sale.reversal?.correctedBy;
    // Only a sale on credit is news when it is paid, and one that a return cleared was never paid.
    const noNews = sale.status === "paid" && (sale.paid === sale.total || sale.returned);
    return [
        corrected ? { hue: "orange", text: t("sales.corrected") } : !noNews && statusPill(sale),
        sale.returned && { hue: "orange", text: t(`sales.returned.${sale.returned}`) },
        sale.corrects && {
            hue: "grey",
            text: t("sales.corrects", { number: sale.correctsNumber }),
        },
    ];
};

const returnPills = ({ saleNumber }, t) => [
    { hue: "orange", text: t("sales.returnOf", { number: saleNumber }) },
];

/** A sale or a return in the list. */
const SaleCard = ({ sale, onPress }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    const isReturn = sale.kind === "return";
    const who = shop.can("seeAllSales") && shop.people.length > 1 && shop.nameOf(sale);
    const methods = isReturn ? (sale.refund > 0 ? [sale.method] : []) : methodsOf(sale);
    return (
        <TransactionCard
            {...(isReturn && { icon: "keyboard-return", hue: "orange" })}
            title={sale.number}
            subtitle={[
                whenOf(sale, format),
                dotted(sale.contactName, who && t("sales.by", { name: who })),
            ]
                .filter(Boolean)
                .join("\n")}
            value={format.money(isReturn ? minus(sale.total) : sale.total)}
            valueTone={sale.reversed ? "muted" : isReturn ? "orange" : "blue"}
            valueCaption={methods.map(format.method).join("\n")}
            pills={[
                ...(isReturn ? returnPills : salePills)(sale, t),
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
