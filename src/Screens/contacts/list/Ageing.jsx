import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { getBalances } from "../../../Api/contacts/balances";
import { reportCsv } from "../../../Api/reports/reportCsv";
import {
    Button,
    Card,
    Chips,
    DateField,
    Loaded,
    Notice,
    Page,
    PagedList,
} from "../../../Components";
import { useAction, useFormat, useShop, useShopQuery } from "../../../Hooks";
import { balancesContent, balancesTable } from "../../../Paper/balances";
import { isDate } from "../../../Rules/dates";
import PaperButtons from "../../paper/PaperButtons";
import { usePaper } from "../../paper/usePaper";
import { shareCsv } from "../../reports/shareCsv";
import AgeingBar from "./AgeingBar";
import ContactCard from "./ContactCard";
import OwedHero from "./OwedHero";

const dueOf = ({ oldestDue }) => (oldestDue ? Date.parse(oldestDue) : Number.MAX_SAFE_INTEGER);

const SORTS = {
    overdue: (a, b) => dueOf(a) - dueOf(b),
    balance: (a, b) => b.balance - a.balance,
    name: () => 0,
};

/** Everyone's balance and its ageing, today or at the end of an earlier day. */
const Ageing = ({ route }) => {
    const { kind, area } = route.params;
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const format = useFormat();
    const paper = usePaper("a4");
    const [sort, setSort] = useState("overdue");
    const [date, setDate] = useState(() => shop.today());
    const asked = { kind, area, date: isDate(date ?? "") ? date : shop.today() };
    const query = useShopQuery(shop.historyReady && getBalances, asked);
    const { data } = query;
    const sorted = useMemo(
        () => data && { ...data, rows: [...data.rows].sort(SORTS[sort]) },
        [data, sort],
    );
    const title = t(`${kind}.balances`);
    const exporting = useAction(() =>
        shareCsv({
            title,
            to: sorted.date,
            place: area,
            text: reportCsv(shop, balancesTable(sorted)),
        }),
    );
    const sorts = Object.keys(SORTS).map(value => ({ value, label: t(`list.sorts.${value}`) }));
    const isEmpty = !data?.rows.length;

    const list = () => (
        <PagedList
            items={sorted.rows}
            header={
                <>
                    <OwedHero kind={kind} area={area} totals={data} />
                    {data.owed > 0 && (
                        <Card>
                            <AgeingBar ageing={data.ageing} />
                        </Card>
                    )}
                    {!isEmpty && (
                        <Chips
                            label={t("list.sort")}
                            options={sorts}
                            value={sort}
                            onChange={setSort}
                        />
                    )}
                </>
            }
            empty={{ icon: "check-circle-outline", hue: "green", title: t(`${kind}.nothingOwed`) }}
            renderItem={contact => <ContactCard contact={contact} date={data.date} />}
        />
    );
    return (
        <Page
            scroll={!shop.historyReady}
            title={title}
            subtitle={area}
            top={
                <DateField
                    label={t("ageing.asOf")}
                    max={shop.today()}
                    value={date}
                    onChange={setDate}
                />
            }
            footer={
                <PaperButtons
                    paper={paper}
                    disabled={isEmpty}
                    content={() => balancesContent(sorted, format)}
                >
                    {shop.can("seeReports") && (
                        <Button
                            grow
                            small
                            kind="tint"
                            icon="file-delimited-outline"
                            title={t("ageing.csv")}
                            label={t("ageing.shareCsv")}
                            disabled={isEmpty}
                            onPress={exporting.run}
                        />
                    )}
                </PaperButtons>
            }
        >
            {shop.historyReady ? (
                <Loaded query={query}>{list}</Loaded>
            ) : (
                <Notice text={t("stillLoading")} />
            )}
        </Page>
    );
};

export default Ageing;
