import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Divider, Hero, LabelValue, Notice, Page } from "../../../Components";
import { nameOnPaper } from "../../../Config/people";
import { useFormat, useShop } from "../../../Hooks";
import { paymentContent } from "../../../Paper/payment";
import { DOCUMENTS } from "../../../Rules/records/registry";
import PaperButtons from "../../paper/PaperButtons";
import PaperSize from "../../paper/PaperSize";
import { useHandOver } from "../../paper/useHandOver";
import { usePaper } from "../../paper/usePaper";
import WhatsAppButton from "../../paper/WhatsAppButton";
import ReverseSheet from "./ReverseSheet";

const PaymentView = ({ receipt, fresh }) => {
    const { doc, bills } = receipt;
    const { t } = useTranslation("contacts");
    const navigation = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const paper = usePaper();
    const [reversing, setReversing] = useState(false);
    const content = paymentContent({ ...receipt, maker: nameOnPaper(shop, doc) }, format);
    const isCollected = doc.party === "customer" && doc.direction === "in";
    useHandOver(paper, {
        fresh,
        cash: doc.method === "cash",
        content: isCollected ? () => content : undefined,
    });

    const { reversal } = doc;
    const mayReverse =
        !doc.reversed && !doc.closeId && shop.can(DOCUMENTS[doc.kind].reversal.needs);
    const pairs = all => all.map(pair => <LabelValue key={pair.label} {...pair} />);
    return (
        <Page
            title={t(`entries.${doc.kind}`)}
            subtitle={doc.number}
            footer={
                <>
                    <PaperButtons paper={paper} content={() => content}>
                        {Boolean(doc.contactId) && doc.kind !== "writeOff" && (
                            <WhatsAppButton
                                contactId={doc.contactId}
                                text={() => paper.asText(content)}
                            />
                        )}
                    </PaperButtons>
                    <Button title={t("done")} onPress={navigation.goBack} />
                </>
            }
        >
            <Hero figures={[{ label: content.title, value: format.money(Math.abs(doc.amount)) }]} />
            <Notice
                hue="orange"
                text={
                    reversal &&
                    t(
                        reversal.mistake
                            ? "receipt.mistakeOn"
                            : reversal.reason
                              ? "receipt.reversedOn"
                              : "entries.reversedOn",
                        {
                            date: format.date(reversal.date),
                            reason: reversal.reason,
                        },
                    )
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
            <PaperSize />
            {mayReverse && (
                <Button
                    kind="text"
                    hue="red"
                    icon="undo"
                    title={t("receipt.reverse")}
                    onPress={() => setReversing(true)}
                />
            )}
            {reversing && <ReverseSheet doc={doc} onClose={() => setReversing(false)} />}
        </Page>
    );
};

export default PaymentView;
