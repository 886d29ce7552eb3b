import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BALANCE_SORTS, getBalances, listBalances } from "../../../Api/contacts/balances";
import { getOwed } from "../../../Api/contacts/ledger";
import { reportCsv } from "../../../Api/reports/reportCsv";
import {
    Button,
    Card,
    Chips,
    DateField,
    Loading,
    Notice,
    Page,
    PagedList,
} from "../../../Components";
import { useAction, useFormat, usePagedQuery, useShop } from "../../../Hooks";
import { balancesContent, balancesTable } from "../../../Paper/balances";
import { isDate } from "../../../Rules/dates";
import PaperButtons from "../../paper/PaperButtons";
import { usePaper } from "../../paper/usePaper";
import { shareCsv } from "../../reports/shareCsv";
import AgeingBar from "./AgeingBar";
import ContactCard from "./ContactCard";
import OwedHero from "./OwedHero";

/** The first page brings the totals, so that they and the rows always show the same day. */
const readPage = async (shop, { kind, area, date, ...rest }) => {
    const [page, totals] = await Promise.all([
        listBalances(shop, { kind, area, date, ...rest }),
        rest.offset === 0 && getOwed(shop, kind, { area, date }),
    ]);
    return { ...page, totals, date };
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
    const asked = { kind, area, sort, date: isDate(date ?? "") ? date : shop.today() };
    const query = usePagedQuery(shop.historyReady && readPage, asked);
    const { totals, date: shownDate } = query.first ?? {};
    const title = t(`${kind}.balances`);
    const exporting = useAction(async () => {
        const text = reportCsv(shop, balancesTable(await getBalances(shop, asked)));
        await shareCsv({ title, to: asked.date, place: area, text });
    });
    const sorts = BALANCE_SORTS.map(value => ({ value, label: t(`list.sorts.${value}`) }));
    const isEmpty = query.items.length === 0;
    // An earlier day takes a moment in a large shop, and the last day's figures must not stand under it.
    const isOtherDay = query.isPlaceholderData && shownDate !== asked.date;

    const list = (
        <PagedList
            query={query}
            header={
                totals && (
                    <>
                        <OwedHero kind={kind} area={area} totals={totals} />
                        {totals.owed > 0 && (
                            <Card>
                                <AgeingBar ageing={totals.ageing} />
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
                )
            }
            empty={{ icon: "check-circle-outline", hue: "green", title: t(`${kind}.nothingOwed`) }}
            renderItem={contact => <ContactCard contact={contact} date={shownDate} />}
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
                    content={async () => balancesContent(await getBalances(shop, asked), format)}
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
                isOtherDay ? (
                    <Loading />
                ) : (
                    list
                )
            ) : (
                <Notice text={t("stillLoading")} />
            )}
        </Page>
    );
};

export default Ageing;
