import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { Button, Column, Divider, Row, Text } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useShop } from "../../../Hooks";
import { useOpener } from "../../useOpener";
import HistoryGap from "../history/HistoryGap";
import PurchaseCard from "../history/PurchaseCard";
import RowCard from "../RowCard";
import LedgerRow from "../statement/LedgerRow";

const t = wordsIn("contacts");

const Latest = ({ account, lines, purchases }) => {
    const opener = useOpener(useNavigation().navigate);
    const { historyReady } = useShop();
    return (
        <>
            <RowCard>
                <Column gap="xs">
                    <Row spread wrap>
                        <Text role="heading" aria-level={2} variant="name">
                            {t("page.latest")}
                        </Text>
                        <Button
                            small
                            kind="text"
                            icon="file-document-outline"
                            title={t("statement.title")}
                            {...opener("Statement", { id: account.id })}
                        />
                    </Row>
                    {lines.map(line => (
                        <Fragment key={line.key}>
                            <Divider />
                            <LedgerRow line={line} party={account.kind} />
                        </Fragment>
                    ))}
                    {lines.length === 0 && (
                        <Text tone="muted">
                            {t(historyReady ? "page.noEntries" : "stillLoading")}
                        </Text>
                    )}
                </Column>
            </RowCard>
            {purchases.length > 0 && historyReady && <HistoryGap />}
            {purchases.map(doc => (
                <PurchaseCard key={doc.id} doc={doc} account={account} />
            ))}
        </>
    );
};

export default Latest;
