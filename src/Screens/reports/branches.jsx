import { getBranchComparison } from "../../Api/reports/reports";
import { ProgressBar, Text } from "../../Components";
import { sum } from "../../Rules/arithmetic";
import { money, text } from "./columns";
import Sums from "./Sums";

const PARTS = ["sales", "grossProfit", "expenses", "profit"];

export default {
    read: getBranchComparison,
    pro: true,
    isFor: shop => shop.allLocations.length > 1,
    columns: [text("name"), text("saleCount"), ...PARTS.map(money)],
    row(branch, { t, rows }) {
        const share =
            Math.max(branch.sales, 0) /
            Math.max(
                sum(rows, one => Math.max(one.sales, 0)),
                1,
            );
        const words = t("branches.share", {
            sales: t("saleCount", { count: branch.saleCount }),
            percent: Math.round(share * 100),
        });
        return (
            <Sums
                title={branch.name}
                lines={PARTS.map(name => ({
                    label: t(`figures.${name}`),
                    amount: branch[name],
                    total: name === "profit",
                }))}
            >
                <Text variant="caption" tone="muted">
                    {words}
                </Text>
                <ProgressBar label={words} value={share} />
            </Sums>
        );
    },
};
