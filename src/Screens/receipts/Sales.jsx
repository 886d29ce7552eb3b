import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listSales } from "../../Api/receipts/sales";
import { Notice, Page, PagedList, Row, SearchBox, Text } from "../../Components";
import { useDateRange, useLocationName, usePagedQuery, useShop } from "../../Hooks";
import PersonFilter from "../counter/PersonFilter";
import PeriodRow from "../reports/PeriodRow";
import SaleCard from "./SaleCard";

const Sales = ({ navigation, route }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const seesAll = shop.can("seeAllSales");
    const [query, setQuery] = useState("");
    const [personId, setPersonId] = useState(null);
    const [chosen, choose] = useDateRange("today");
    const { from, to, locationId } = route.params ?? {};
    const place = useLocationName(locationId);
    const range = from ? { preset: "custom", from, to } : chosen;
    const searching = Boolean(query.trim());
    const sales = usePagedQuery(listSales, {
        personId,
        ...(searching ? { query } : { from: range.from, to: range.to, locationId }),
    });

    const setRange = next => {
        navigation.setParams({ from: undefined, to: undefined });
        choose(next);
    };
    const who = <PersonFilter value={personId} onChange={setPersonId} />;
    const empty = {
        icon: "receipt-text-outline",
        title: t(seesAll ? "sales.empty" : "sales.emptyOwn"),
        hint: seesAll ? t("sales.emptyHint") : undefined,
        action: shop.can("sell") && {
            title: t("receipt.newSale"),
            onPress: () => navigation.navigate("Sell"),
        },
    };

    return (
        <Page
            title={t(seesAll ? "sales.title" : "sales.own")}
            subtitle={searching || !seesAll ? undefined : place}
            scroll={false}
            top={
                <>
                    <SearchBox label={t("sales.search")} value={query} onChange={setQuery} />
                    {seesAll && !searching && (
                        <PeriodRow allowAll value={range} onChange={setRange}>
                            {who}
                        </PeriodRow>
                    )}
                    {seesAll && searching && (
                        <Row wrap spread>
                            <Text variant="caption" tone="muted">
                                {t("sales.allDates")}
                            </Text>
                            {who}
                        </Row>
                    )}
                </>
            }
        >
            <PagedList
                query={sales}
                header={!shop.historyReady && <Notice text={t("sales.loading")} />}
                empty={!searching && empty}
                renderItem={sale => (
                    <SaleCard
                        sale={sale}
                        onPress={() => navigation.navigate("Receipt", { id: sale.id })}
                    />
                )}
            />
        </Page>
    );
};

export default Sales;
