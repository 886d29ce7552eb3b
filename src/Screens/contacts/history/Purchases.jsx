import { useTranslation } from "react-i18next";
import { getHistoryTotals, listHistory } from "../../../Api/contacts/history";
import { Hero, PagedList } from "../../../Components";
import { useFormat, usePagedQuery, useShop, useSteadyQuery } from "../../../Hooks";
import HistoryGap from "./HistoryGap";
import PurchaseCard from "./PurchaseCard";

const Purchases = ({ account, scope }) => {
    const { t } = useTranslation("contacts");
    const { historyReady } = useShop();
    const format = useFormat();
    const query = usePagedQuery(listHistory, scope);
    const { data: totals } = useSteadyQuery(!scope.query && getHistoryTotals, scope);
    const figures = historyReady &&
        !scope.query &&
        totals && [
            { label: t(`${account.kind}.bought`), value: format.count(totals.count) },
            {
                label: t(totals.returned ? "history.net" : "total"),
                value: format.money(totals.total),
            },
        ];
    return (
        <PagedList
            query={query}
            header={
                <>
                    {figures && <Hero figures={figures} />}
                    <HistoryGap />
                </>
            }
            empty={
                !scope.query && {
                    icon: "receipt-text-outline",
                    title: t(`${account.kind}.noHistory`),
                    hint: scope.from && t("history.widen"),
                }
            }
            renderItem={doc => <PurchaseCard doc={doc} account={account} />}
        />
    );
};

export default Purchases;
