import { useState } from "react";
import { getStatement, getStatementSummary } from "../../../Api/contacts/ledger";
import { DateRange, Loaded, Notice, Page, SearchBox } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useDateRange, useFormat, useShop, useShopQuery } from "../../../Hooks";
import { statementContent } from "../../../Paper/statement";
import PaperButtons from "../../paper/PaperButtons";
import { usePaper } from "../../paper/usePaper";
import StatementLines from "./StatementLines";

const t = wordsIn("contacts");

const Statement = ({ route }) => {
    const shop = useShop();
    const format = useFormat();
    const paper = usePaper("a4");
    const [period, setPeriod] = useDateRange("all");
    const [text, setText] = useState("");
    const { historyReady, business } = shop;
    const { id } = route.params;
    const query = useShopQuery(historyReady && getStatementSummary, id, period);
    const content = async () => {
        const statement = await getStatement(shop, id, period);
        return statementContent({ statement, period, today: shop.today(), business }, format);
    };
    return (
        <Page
            scroll={!historyReady}
            title={t("statement.title")}
            subtitle={query.data?.account.name}
            top={
                <>
                    <SearchBox
                        placeholder={t("statement.search")}
                        value={text}
                        onChange={setText}
                    />
                    <DateRange allowAll value={period} onChange={setPeriod} />
                </>
            }
            footer={<PaperButtons paper={paper} disabled={!query.data} content={content} />}
        >
            {historyReady ? (
                <Loaded query={query}>
                    {statement => (
                        <StatementLines statement={statement} period={period} query={text.trim()} />
                    )}
                </Loaded>
            ) : (
                <Notice text={t("stillLoading")} />
            )}
        </Page>
    );
};

export default Statement;
