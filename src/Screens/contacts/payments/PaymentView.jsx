import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { reverse } from "../../../Api/contacts/payments";
import {
    askReason,
    Button,
    Card,
    Divider,
    Hero,
    LabelValue,
    LateButton,
    Notice,
    Page,
} from "../../../Components";
import { useAction, useFormat, useShop } from "../../../Hooks";
import { paymentContent } from "../../../Paper/payment";
import { DOCUMENTS } from "../../../Rules/records/registry";
import PaperButtons from "../../paper/PaperButtons";
import PaperSize from "../../paper/PaperSize";
import { usePaper } from "../../paper/usePaper";

const PaymentView = ({ doc, bills }) => {
    const { t } = useTranslation("contacts");
    const navigation = useNavigation();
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
        <Page
            title={t(`entries.${doc.kind}`)}
            subtitle={doc.number}
            footer={
                <>
                    <PaperButtons paper={paper} content={() => content} />
                    <LateButton title={t("done")} onPress={navigation.goBack} />
                </>
            }
        >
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
            <PaperSize />
            {!doc.reversed && shop.can(DOCUMENTS[doc.kind].reversal.needs) && (
                <Button
                    kind="text"
                    hue="red"
                    icon="undo"
                    title={t("receipt.reverse")}
                    busy={reversing.busy}
                    onPress={reversing.run}
                />
            )}
        </Page>
    );
};

export default PaymentView;
