import { useTranslation } from "react-i18next";
import { getPaymentTotals, listPayments } from "../../Api/money/cashBook";
import { Hero, PagedList } from "../../Components";
import { useFormat, usePagedQuery, useShopQuery } from "../../Hooks";
import PaymentCard from "./PaymentCard";

const Payments = ({ filter }) => {
    const { t } = useTranslation("money");
    const format = useFormat();
    const query = usePagedQuery(listPayments, filter);
    const { data: totals } = useShopQuery(!filter.query && getPaymentTotals, filter);
    const figures = totals && [
        { label: t("payments.in"), value: format.money(totals.paidIn) },
        { label: t("payments.out"), value: format.money(totals.paidOut) },
    ];
    const isNarrowed = filter.query || filter.personId;
    return (
        <PagedList
            query={query}
            header={figures && query.items.length > 0 && <Hero figures={figures} />}
            empty={{
                icon: "cash-multiple",
                title: t(isNarrowed ? "noMatches" : "payments.empty"),
                hint: t(isNarrowed ? "payments.noMatchesHint" : "payments.emptyHint"),
            }}
            renderItem={doc => <PaymentCard doc={doc} />}
        />
    );
};

export default Payments;
