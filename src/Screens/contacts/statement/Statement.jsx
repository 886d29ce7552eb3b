import { useTranslation } from "react-i18next";
import { markHidden } from "../../../Api/documents";
import { getStanding, getStatement } from "../../../Api/contacts/ledger";
import { DateRange, Loaded, Notice, Page } from "../../../Components";
import { useDateRange, useFormat, useShop, useShopQuery } from "../../../Hooks";
import { statementContent } from "../../../Paper/statement";
import PaperButtons from "../../paper/PaperButtons";
import { usePaper } from "../../paper/usePaper";
import StatementLines from "./StatementLines";

const loadStatement = async (shop, id, period) => {
    const statement = await getStatement(shop, id, period);
    return {
        period,
        today: shop.today(),
        statement: { ...statement, lines: await markHidden(shop, statement.lines) },
        standing: await getStanding(shop, id),
    };
};

const Statement = ({ route }) => {
    const { t } = useTranslation("contacts");
    const { historyReady } = useShop();
    const format = useFormat();
    const paper = usePaper("a4");
    const [range, setRange] = useDateRange("all");
    const query = useShopQuery(historyReady && loadStatement, route.params.id, range);
    return (
        <Page
            scroll={!historyReady}
            title={t("statement.title")}
            subtitle={query.data?.standing.name}
            top={<DateRange allowAll value={range} onChange={setRange} />}
            footer={
                <PaperButtons
                    paper={paper}
                    disabled={!query.data}
                    content={() => statementContent(query.data, format)}
                />
            }
        >
            {historyReady ? (
                <Loaded query={query}>{data => <StatementLines {...data} />}</Loaded>
            ) : (
                <Notice text={t("stillLoading")} />
            )}
        </Page>
    );
};

export default Statement;
