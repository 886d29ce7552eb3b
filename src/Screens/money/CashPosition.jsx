import { useTranslation } from "react-i18next";
import { getCashPosition } from "../../Api/reports/reports";
import { Hero, Loaded, Text } from "../../Components";
import { useFormat, useShopQuery } from "../../Hooks";
import { minus } from "../../Rules/arithmetic";
import Sums from "../reports/Sums";

const CashPosition = ({ filter }) => {
    const { t } = useTranslation("money");
    const format = useFormat();
    const query = useShopQuery(getCashPosition, filter);
    const label = t(filter.from ? "cash.change" : "cash.position");
    const line = (name, amount) => ({ label: t(`cash.${name}`), amount });
    return (
        <Loaded query={query}>
            {cash => (
                <>
                    <Hero figures={[{ label, value: format.money(cash.position) }]} />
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
                    <Sums lines={[line("cardAndTransferSales", cash.cardAndTransferSales)]}>
                        <Text variant="caption" tone="muted">
                            {t("cash.apart")}
                        </Text>
                    </Sums>
                    <Sums
                        title={t("cash.byMethod")}
                        lines={cash.byMethod.map(({ method, net }) => ({
                            label: t(`methods.${method}`),
                            amount: net,
                        }))}
                    >
                        <Text variant="caption" tone="muted">
                            {t("cash.byMethodHint")}
                        </Text>
                    </Sums>
                </>
            )}
        </Loaded>
    );
};

export default CashPosition;
