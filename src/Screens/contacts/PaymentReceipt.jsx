import { useTranslation } from "react-i18next";
import { getDocument } from "../../Api/documents";
import { listSettledBills } from "../../Api/ledger";
import { reverse } from "../../Api/payments";
import {
    askReason,
    Button,
    Card,
    Chips,
    Divider,
    EmptyState,
    Hero,
    LabelValue,
    Loaded,
    Notice,
    Page,
    Row,
} from "../../Components";
import { useAction, useFormat, useShop, useShopQuery } from "../../Hooks";
import { paymentContent } from "../../Paper/statement";
import { REVERSIBLE } from "../../Rules/operations/reversing";
import { usePaper } from "../paper/usePaper";

const loadReceipt = async (shop, id) => {
    const doc = await getDocument(shop, id);
    return doc && { doc, bills: await listSettledBills(shop, id) };
};

const Receipt = ({ doc, bills }) => {
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const format = useFormat();
    const paper = usePaper();
    const content = paymentContent(doc, bills, format);
    const reversing = useAction(async () => {
        const reason = await askReason({
            title: t("receipt.reverseTitle", { number: doc.number }),
            message: t("receipt.reverseMessage"),
            confirmLabel: t("receipt.reverse"),
            danger: true,
        });
        if (reason) await reverse(shop, { targetId: doc.id, reason });
    });
    const { reversal } = doc;
    const pairs = all => all.map(pair => <LabelValue key={pair.label} {...pair} />);
    return (
        <>
            <Hero figures={[{ label: content.title, value: format.money(doc.amount) }]} />
            <Notice
                hue="orange"
                text={
                    reversal &&
                    t("receipt.reversedOn", {
                        date: format.date(reversal.date),
                        reason: reversal.reason,
                    })
                }
            />
            <Card>
                {pairs(content.facts)}
                {bills.length > 0 && <Divider />}
                {content.table.rows.map(([name, , share], n) => (
                    <LabelValue key={bills[n].id} label={name} value={share} />
                ))}
                {content.summary.length > 0 && <Divider />}
                {pairs(content.summary)}
            </Card>
            <Chips
                label={t("paper:size")}
                options={paper.sizes}
                value={paper.size}
                onChange={paper.setSize}
            />
            <Row>
                <Button
                    grow
                    kind="outline"
                    icon="printer-outline"
                    title={t("print")}
                    disabled={paper.busy}
                    onPress={() => paper.print(content)}
                />
                <Button
                    grow
                    kind="outline"
                    icon="share-variant-outline"
                    title={t("share")}
                    disabled={paper.busy}
                    onPress={() => paper.share(content)}
                />
            </Row>
            {!doc.reversed && shop.can(REVERSIBLE[doc.kind]) && (
                <Button
                    kind="text"
                    hue="red"
                    icon="undo"
                    title={t("receipt.reverse")}
                    busy={reversing.busy}
                    onPress={reversing.run}
                />
            )}
        </>
    );
};

const PaymentReceipt = ({ navigation, route }) => {
    const { t } = useTranslation("contacts");
    const query = useShopQuery(loadReceipt, route.params.id);
    return (
        <Page
            title={t(`entries.${query.data?.doc.kind ?? "payment"}`)}
            footer={<Button title={t("done")} onPress={() => navigation.goBack()} />}
        >
            <Loaded query={query}>
                {data =>
                    data.doc.partial ? (
                        <EmptyState
                            icon="lock-outline"
                            title={t("receipt.hidden")}
                            hint={t("receipt.hiddenHint")}
                        />
                    ) : (
                        <Receipt {...data} />
                    )
                }
            </Loaded>
        </Page>
    );
};

export default PaymentReceipt;
