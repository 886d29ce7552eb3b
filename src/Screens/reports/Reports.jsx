import { useState } from "react";
import { useTranslation } from "react-i18next";
import { reportCsv } from "../../Api/reports/reportCsv";
import { Chips, EmptyState, Loaded, offerUpgrade, PagedList } from "../../Components";
import { shareFile } from "../../Device/share";
import { useAction, useFormat, useShop, useShopQuery } from "../../Hooks";
import { isPro } from "../../Rules/business/plans";
import branches from "./branches";
import daily from "./dailySummary";
import FilteredPage from "./FilteredPage";
import profit from "./profitAndLoss";
import slow from "./slowMovers";
import tax from "./tax";
import top from "./topProducts";
import { useBookFilter } from "./useBookFilter";

/**
 * Each report gives its Api `read`, draws its `header(data, view)` and each `row(item, view)`, and
 * names its CSV `columns`.
 */
const REPORTS = { daily, profit, top, slow, tax, branches };

const Reports = ({ navigation, route: { params } }) => {
    const { t } = useTranslation("reports");
    const shop = useShop();
    const format = useFormat();
    const filter = useBookFilter(params);
    const [name, setName] = useState(params?.report ?? "daily");
    const [sort, setSort] = useState("revenue");
    const report = REPORTS[name];
    const isLocked = one => one.pro && !isPro(shop.business);
    const asked = { ...filter.query, sort };
    const query = useShopQuery(shop.historyReady && !isLocked(report) && report.read, asked);
    const view = { t, format, navigation, filter, sort, setSort };

    const exporting = useAction(async () => {
        const data = await report.read(shop, asked);
        const text = reportCsv(shop, {
            columns: report.columns.map(column => ({
                ...column,
                heading: t(`figures.${column.key}`),
            })),
            rows: report.csvRows?.(data, view) ?? data.rows,
        });
        const place = shop.allLocations.find(({ id }) => id === filter.locationId)?.name;
        const parts = [t(`names.${name}`), place, filter.range.from, filter.range.to];
        await shareFile({
            name: `${parts.filter(Boolean).join(" ")}.csv`,
            text,
            mimeType: "text/csv",
        });
    });

    const drawReport = data => {
        const { rows } = data;
        const emptyKey = report.emptyKey ?? "noSales";
        if (rows?.length === 0)
            return (
                <EmptyState
                    icon="chart-bar"
                    title={t(`${emptyKey}.empty`)}
                    hint={t(`${emptyKey}.emptyHint`)}
                />
            );
        return (
            <PagedList
                key={name}
                items={rows ?? []}
                ListEmptyComponent={null}
                header={report.header?.(data, view)}
                renderItem={(item, index) => report.row(item, { ...view, index, rows })}
            />
        );
    };

    return (
        <FilteredPage
            title={t("menu.reports.label")}
            scroll={false}
            filter={filter}
            action={{ icon: "tray-arrow-down", label: t("export"), onPress: exporting.run }}
            top={
                <Chips
                    label={t("choose")}
                    options={Object.entries(REPORTS).map(([value, one]) => ({
                        value,
                        label: t(`names.${value}`),
                        icon: isLocked(one) ? "lock-outline" : undefined,
                    }))}
                    value={name}
                    onChange={setName}
                />
            }
        >
            {isLocked(report) ? (
                <EmptyState
                    icon="lock-outline"
                    hue="purple"
                    title={t("locked", { name: t(`names.${name}`) })}
                    hint={t(`${name}.pitch`)}
                    action={{
                        title: t("upgrade.title"),
                        onPress: () => offerUpgrade(t("proGives")),
                    }}
                />
            ) : (
                <Loaded query={query}>{drawReport}</Loaded>
            )}
        </FilteredPage>
    );
};

export default Reports;
