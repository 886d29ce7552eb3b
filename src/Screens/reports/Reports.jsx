import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { reportCsv } from "../../Api/reports/reportCsv";
import { Chips, EmptyState, Loaded, offerUpgrade, PagedList } from "../../Components";
import { sizes } from "../../Config/theme";
import { useAction, useFormat, useShop, useShopQuery } from "../../Hooks";
import { isPro } from "../../Rules/business/plans";
import branches from "./branches";
import daily from "./dailySummary";
import FilteredPage from "./FilteredPage";
import profit from "./profitAndLoss";
import registers from "./registers";
import { shareCsv } from "./shareCsv";
import slow from "./slowMovers";
import stockValue from "./stockValue";
import tax from "./tax";
import top from "./topProducts";
import { useBookFilter } from "./useBookFilter";

/**
 * Each report gives its Api `read`, draws its `header(data, view)` and each `row(item, view)`, and
 * names its CSV `columns`, as a list or as a function of `(data, view)`. One that draws only its
 * first rows has `readAll` for the CSV, and one that some shops have no use for has `isFor(shop)`.
 */
const REPORTS = { daily, profit, top, value: stockValue, slow, tax, branches, registers };

const Reports = ({ navigation, route: { params } }) => {
    const { t } = useTranslation("reports");
    const shop = useShop();
    const format = useFormat();
    const isWide = useWindowDimensions().width >= sizes.page;
    const filter = useBookFilter(params);
    const [name, setName] = useState(params?.report ?? "daily");
    const [sort, setSort] = useState("revenue");
    const report = REPORTS[name];
    const offered = Object.entries(REPORTS).filter(([, one]) => one.isFor?.(shop) ?? true);
    const isLocked = one => one.pro && !isPro(shop.business);
    const asked = { ...filter.query, sort };
    const query = useShopQuery(shop.historyReady && !isLocked(report) && report.read, asked);
    const place = shop.allLocations.find(({ id }) => id === filter.locationId)?.name;
    const share = (title, text) => shareCsv({ title, ...filter.query, place, text });
    const view = { t, shop, format, navigation, filter, sort, setSort, share };

    const exporting = useAction(async () => {
        const data = await (report.readAll ?? report.read)(shop, asked);
        const columns = Array.isArray(report.columns) ? report.columns : report.columns(data, view);
        const text = reportCsv(shop, {
            columns: columns.map(column => ({ heading: t(`figures.${column.key}`), ...column })),
            rows: report.csvRows?.(data, view) ?? data.rows,
        });
        await share(t(`names.${name}`), text);
    });

    const drawReport = data => {
        const { rows } = data;
        const emptyKey = report.emptyKey ?? "noSales";
        if (report.isEmpty?.(data) ?? rows?.length === 0)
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

    const body = report.read ? <Loaded query={query}>{drawReport}</Loaded> : drawReport({});

    return (
        <FilteredPage
            title={t("menu.reports.label")}
            scroll={false}
            filter={filter}
            action={
                report.columns && {
                    icon: "tray-arrow-down",
                    label: t("export"),
                    onPress: exporting.run,
                }
            }
            top={
                <Chips
                    wrap={isWide}
                    label={t("choose")}
                    options={offered.map(([value, one]) => ({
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
                body
            )}
        </FilteredPage>
    );
};

export default Reports;
