import { getProfitAndLoss } from "../../Api/reports/reports";
import { Hero, Text } from "../../Components";
import { minus } from "../../Rules/arithmetic";
import UncostedNotice from "../stock/UncostedNotice";
import { money, text } from "./columns";
import Sums from "./Sums";

const statementOf = (figures, t) => {
    const line = (name, more) => ({ label: t(`figures.${name}`), amount: figures[name], ...more });
    const less = name => line(name, { amount: minus(figures[name]) });
    const total = name => line(name, { total: true });
    const beneath = figures.beneath.map(({ measure, amount }) => ({
        label: t(`beneath.${measure}.${amount < 0 ? "loss" : "gain"}`),
        amount,
    }));
    const hasGain = beneath.some(one => one.amount > 0);
    const hasLoss = beneath.some(one => one.amount < 0);
    const after = hasGain ? (hasLoss ? "both" : "gains") : "losses";
    const last = {
        label: t(`profit.profitAfter.${after}`),
        amount: figures.afterLosses,
        total: true,
    };
    return {
        trading: [
            line("sales"),
            figures.tax !== 0 && less("tax"),
            less("cost"),
            total("grossProfit"),
        ].filter(Boolean),
        running: [
            line("grossProfit"),
            ...figures.byCategory.map(({ name, amount }) => ({
                label: name,
                amount: minus(amount),
            })),
            total("profit"),
        ],
        beneath: beneath.length > 0 ? [line("profit"), ...beneath, last] : [],
        beneathTitle: t(`profit.beneath.${after}`),
    };
};

export default {
    read: getProfitAndLoss,
    columns: [text("label"), money("amount")],
    csvRows(figures, { t }) {
        const { trading, running, beneath } = statementOf(figures, t);
        return [...trading, ...running.slice(1), ...beneath.slice(1)];
    },
    header(figures, { t, format, filter }) {
        const { trading, running, beneath, beneathTitle } = statementOf(figures, t);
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
                <UncostedNotice filter={filter.query} />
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
                {beneath.length > 0 && <Sums title={beneathTitle} lines={beneath} />}
            </>
        );
    },
};
