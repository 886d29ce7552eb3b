import { listStatementLines } from "../../../Api/contacts/ledger";
import { Card, LabelValue, PagedList } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useFormat, usePagedQuery } from "../../../Hooks";
import AgeingBar from "../list/AgeingBar";
import StatementLine from "./StatementLine";

const t = wordsIn("contacts");

const StatementLines = ({ statement, period, query }) => {
    const { account, owed, ageing, agedOn } = statement;
    const format = useFormat();
    const lines = usePagedQuery(listStatementLines, { contactId: account.id, ...period, query });
    const edge = key => {
        const { text, tone } = format.balance(statement[key], account.kind);
        return <LabelValue label={t(`statement.${key}`)} value={text} tone={tone} />;
    };
    const summary = (
        <>
            <Card>
                {statement.opening !== 0 && edge("opening")}
                {edge("closing")}
            </Card>
            {owed > 0 && (
                <Card title={t("ageing.on", { date: format.date(agedOn) })}>
                    <AgeingBar ageing={ageing} />
                </Card>
            )}
        </>
    );
    return (
        <PagedList
            query={lines}
            keyOf={line => line.key}
            header={!query && summary}
            empty={!query && { icon: "file-document-outline", title: t("statement.none") }}
            renderItem={line => <StatementLine line={line} party={account.kind} />}
        />
    );
};

export default StatementLines;
