import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { lineMatches } from "../../../Api/contacts/lines";
import { Card, LabelValue, PagedList } from "../../../Components";
import { useFormat } from "../../../Hooks";
import { wordsOf } from "../../../Rules/search";
import AgeingBar from "../list/AgeingBar";
import StatementLine from "./StatementLine";

const StatementLines = ({ statement, query }) => {
    const { account, lines, owed, ageing, agedOn } = statement;
    const { t } = useTranslation("contacts");
    const format = useFormat();
    const newestFirst = useMemo(() => {
        const words = wordsOf(query);
        return lines.filter(line => words.length === 0 || lineMatches(line, words)).reverse();
    }, [lines, query]);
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
            items={newestFirst}
            keyOf={line => line.key}
            header={!query && summary}
            empty={!query && { icon: "file-document-outline", title: t("statement.none") }}
            renderItem={line => <StatementLine line={line} party={account.kind} />}
        />
    );
};

export default StatementLines;
