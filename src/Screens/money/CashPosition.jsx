import { useTranslation } from "react-i18next";
import { getCashPosition } from "../../Api/reports/reports";
import { Hero, Loaded, Text } from "../../Components";
import { useFormat, useShop, useShopQuery } from "../../Hooks";
import { minus } from "../../Rules/arithmetic";
import { methodsShown } from "../../Rules/money/methods";
import Sums from "../reports/Sums";

const CashPosition = ({ filter }) => {
    const { t } = useTranslation("money");
    const format = useFormat();
    const query = useShopQuery(getCashPosition, filter);
    const label = t(filter.from ? "cash.change" : "cash.position");
    const line = (name, amount) => ({ label: t(`cash.${name}`), amount });
    const { business } = useShop();
    const balances = ({ byMethod }) => {
        const held = new Map(byMethod.filter(one => one.net).map(one => [one.method, one.net]));
        return methodsShown(business, held.keys()).map(id => ({
            label: format.method(id),
            amount: held.get(id) ?? 0,
        }));
    };
    const otherSales = business.methods?.length ? "otherSales" : "cardAndTransferSales";
    return (
        <Loaded query={query}>
            {cash => (
                <>
                    <Hero figures={[{ label, value: format.money(cash.position) }]} />
                    <Sums title={t("cash.byMethod")} lines={balances(cash)}>
                        <Text variant="caption" tone="muted">
                            {t("cash.byMethodHint")}
                        </Text>
                    </Sums>
                    <Sums
                        title={t("cash.workings")}
                        lines={[
                            line("cashSales", cash.cashSales),
                            line("paymentsIn", cash.paymentsIn),
                            line("expenses", minus(cash.expenses)),
                            line("paymentsOut", minus(cash.paymentsOut)),
                            { label, amount: cash.position, total: true },
                        ]}
                    />
                    <Sums lines={[line(otherSales, cash.cardAndTransferSales)]}>
                        <Text variant="caption" tone="muted">
                            {t("cash.apart")}
                        </Text>
                    </Sums>
                </>
            )}
        </Loaded>
    );
};

export default CashPosition;
