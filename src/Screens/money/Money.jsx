import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, SearchBox, Tabs } from "../../Components";
import { useDateRange } from "../../Hooks";
import PersonFilter from "../counter/PersonFilter";
import FilteredPage from "../reports/FilteredPage";
import { useBookFilter } from "../reports/useBookFilter";
import CashPosition from "./CashPosition";
import Expenses from "./Expenses";
import Payments from "./Payments";

const TABS = {
    expenses: { Body: Expenses, adds: "ExpenseEdit" },
    payments: { Body: Payments, adds: "PaymentEntry" },
    cash: { Body: CashPosition },
};

const Money = ({ navigation, route: { params } }) => {
    const { t } = useTranslation("money");
    const [tab, setTab] = useState(params?.tab ?? "expenses");
    const [personId, setPersonId] = useState(null);
    // The search box is there only once it has been asked for.
    const [query, setQuery] = useState(null);
    const isPayments = tab === "payments";
    const { Body, adds } = TABS[tab];
    const lists = useBookFilter(params);
    // The position is a running total, so it has a period of its own that starts as all time.
    const [range, setRange] = useDateRange("all");
    const filter = tab === "cash" ? { ...lists, range, setRange } : lists;
    const { from, to } = filter.range;
    return (
        <FilteredPage
            allowAll
            title={t("menu.money.label")}
            scroll={tab === "cash"}
            filter={filter}
            beside={isPayments && <PersonFilter value={personId} onChange={setPersonId} />}
            action={
                isPayments && {
                    icon: query === null ? "magnify" : "close",
                    label: t(query === null ? "search" : "payments.stopSearch"),
                    onPress: () => setQuery(query === null ? "" : null),
                }
            }
            top={
                <>
                    <Tabs
                        label={t("tabs.label")}
                        options={Object.keys(TABS).map(value => ({
                            value,
                            label: t(`tabs.${value}`),
                        }))}
                        value={tab}
                        onChange={setTab}
                    />
                    {isPayments && query !== null && (
                        <SearchBox
                            autoFocus
                            label={t("payments.search")}
                            value={query}
                            onChange={setQuery}
                        />
                    )}
                </>
            }
            footer={
                adds && (
                    <Button
                        icon="plus"
                        title={t(`${tab}.add`)}
                        onPress={() => navigation.navigate(adds, { locationId: filter.locationId })}
                    />
                )
            }
        >
            <Body
                filter={{
                    from,
                    to,
                    locationId: filter.locationId,
                    ...(isPayments && { personId, query }),
                }}
            />
        </FilteredPage>
    );
};

export default Money;
