import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { getStanding, getStatement } from "../../Api/ledger";
import {
    Button,
    Card,
    DateRange,
    LabelValue,
    ListRow,
    Loaded,
    Notice,
    Page,
    PagedList,
    Row,
} from "../../Components";
import { useDateRange, useFormat, useShop, useShopQuery } from "../../Hooks";
import { lineNamer, statementContent } from "../../Paper/statement";
import { usePaper } from "../paper/usePaper";
import AgeingBar from "./AgeingBar";

const SCREENS = {
    sale: "Receipt",
    return: "Receipt",
    delivery: "Delivery",
    supplierReturn: "Delivery",
    payment: "PaymentReceipt",
    writeOff: "PaymentReceipt",
};

const loadStatement = async (shop, id, period) => ({
    period,
    today: shop.today(),
    statement: await getStatement(shop, id, period),
    standing: await getStanding(shop, id),
});

const Lines = ({ statement, standing, navigate }) => {
    const { t } = useTranslation("contacts");
    const format = useFormat();
    const nameOf = useMemo(() => lineNamer(statement), [statement]);
    const newestFirst = useMemo(() => [...statement.lines].reverse(), [statement]);
    const inWords = amount => format.balance(amount, standing.kind);
    const edge = key => (
        <LabelValue
            label={t(`statement.${key}`)}
            value={inWords(statement[key]).text}
            tone={inWords(statement[key]).tone}
        />
    );
    return (
        <PagedList
            items={newestFirst}
            header={
                <>
                    <Card>
                        {edge("opening")}
                        {edge("closing")}
                    </Card>
                    {standing.owed > 0 && (
                        <Card title={t("ageing.today")}>
                            <AgeingBar ageing={standing.ageing} />
                        </Card>
                    )}
                </>
            }
            empty={{ icon: "file-document-outline", title: t("statement.none") }}
            renderItem={line => (
                <Card
                    stripe={line.amount > 0 ? "orange" : "green"}
                    onPress={
                        SCREENS[line.kind] && (() => navigate(SCREENS[line.kind], { id: line.id }))
                    }
                >
                    <ListRow
                        title={nameOf(line)}
                        subtitle={format.date(line.date)}
                        value={`${line.amount > 0 ? "+" : "−"}${format.money(Math.abs(line.amount))}`}
                        valueTone={line.amount > 0 ? "text" : "green"}
                        valueCaption={inWords(line.balance).text}
                    />
                </Card>
            )}
        />
    );
};

const Statement = ({ navigation, route }) => {
    const { t } = useTranslation("contacts");
    const { historyReady } = useShop();
    const format = useFormat();
    const paper = usePaper("a4");
    const [range, setRange] = useDateRange("all");
    const query = useShopQuery(historyReady && loadStatement, route.params.id, range);
    const disabled = !query.data || paper.busy;
    const content = () => statementContent(query.data, format);
    return (
        <Page
            scroll={!historyReady}
            title={t("statement.title")}
            subtitle={query.data?.standing.name}
            top={<DateRange allowAll value={range} onChange={setRange} />}
            footer={
                <Row>
                    <Button
                        grow
                        kind="outline"
                        icon="printer-outline"
                        title={t("print")}
                        disabled={disabled}
                        onPress={() => paper.print(content())}
                    />
                    <Button
                        grow
                        icon="share-variant-outline"
                        title={t("statement.share")}
                        disabled={disabled}
                        onPress={() => paper.share(content())}
                    />
                </Row>
            }
        >
            {historyReady ? (
                <Loaded query={query}>
                    {data => <Lines {...data} navigate={navigation.navigate} />}
                </Loaded>
            ) : (
                <Notice text={t("stillLoading")} />
            )}
        </Page>
    );
};

export default Statement;
