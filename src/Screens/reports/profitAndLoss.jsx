import { getProfitAndLoss } from "../../Api/reports/reports";
import { Hero, Text } from "../../Components";
import { minus } from "../../Rules/arithmetic";
import { money, text } from "./columns";
import Sums from "./Sums";

const statementOf = (figures, t) => {
    const line = (name, more) => ({ label: t(`figures.${name}`), amount: figures[name], ...more });
    const less = name => line(name, { amount: minus(figures[name]) });
    const total = name => line(name, { total: true });
    return {
        trading: [line("sales"), less("tax"), less("cost"), total("grossProfit")],
        running: [
            line("grossProfit"),
            ...figures.byCategory.map(({ name, amount }) => ({
                label: name,
                amount: minus(amount),
            })),
            total("profit"),
        ],
        losses: [less("stockLosses"), less("writeOffs"), total("afterLosses")],
    };
};

export default {
    read: getProfitAndLoss,
    columns: [text("label"), money("amount")],
    csvRows(figures, { t }) {
        const { trading, running, losses } = statementOf(figures, t);
        return [...trading, ...running.slice(1), ...losses];
    },
    header(figures, { t, format }) {
        const { trading, running, losses } = statementOf(figures, t);
        const { returns, discount, profit } = figures;
        return (
            <>
                <Hero
                    figures={[
                        {
                            label: t(profit < 0 ? "profit.loss" : "figures.profit"),
                            value: format.money(Math.abs(profit)),
                        },
                    ]}
                />
                <Sums title={t("profit.trading")} lines={trading}>
                    {returns + discount !== 0 && (
                        <Text variant="caption" tone="muted">
                            {t("profit.after", {
                                returns: format.money(returns),
                                discount: format.money(discount),
                            })}
                        </Text>
                    )}
                </Sums>
                <Sums title={t("profit.running")} lines={running} />
                <Sums title={t("profit.losses")} lines={losses} />
            </>
        );
    },
};
