import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { closeTill } from "../../../Api/counter/closing";
import { AmountField, Button, confirm, Notice, Page, Text, TextField } from "../../../Components";
import { useForm, useFormat, useLocation, useRecordId, useShop } from "../../../Hooks";
import { cashSection, differenceLook, flowSections } from "../../../Paper/close";
import { checkCount, expectedCash } from "../../../Rules/counter/close";
import { closeFigures } from "../../../Rules/counter/drawer";
import CashLines from "./CashLines";
import SectionCard from "./SectionCard";
import Unticking from "./Unticking";

const BLANK = { counted: null, float: null, payOuts: [], elsewhere: [], untickedIds: [], note: "" };

const CloseForm = ({ period }) => {
    const { t } = useTranslation("counter");
    const navigation = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const id = useRecordId();
    const locationId = useLocation().id;
    const [showsMore, setShowsMore] = useState(false);
    const form = useForm({
        initial: { ...BLANK, start: period.floatBefore },
        types: { start: "amount", counted: "amount", float: "amount" },
        onSubmit: async values => {
            const count = {
                counted: values.counted,
                start: values.start ?? 0,
                float: values.float ?? 0,
            };
            checkCount(count);
            const sure = await confirm({
                title: t("closing.confirmTitle", { counted: format.money(count.counted) }),
                message: t("closing.confirmMessage", {
                    float: format.money(count.float),
                    out: format.money(count.counted - count.float),
                }),
                confirmLabel: t("closing.title"),
            });
            if (!sure) return false;
            await closeTill(shop, { ...values, ...count, id, locationId });
            return navigation.replace("TillClose", { id });
        },
    });
    const { counted, start } = form.values;
    const figures = period.flows && closeFigures(period, { ...form.values, start: start ?? 0 });
    const time = format.dateTime(period.since + 1);

    return (
        <Page
            form
            title={t("closing.title")}
            actions={[
                shop.can("seeReports") && {
                    icon: "history",
                    label: t("closes.title"),
                    onPress: () => navigation.navigate("TillCloses"),
                },
            ]}
            footer={<Button title={t("closing.title")} busy={form.busy} onPress={form.submit} />}
        >
            <Text tone="muted">
                {[t("closing.since", { time }), !figures && t("closing.blind")]
                    .filter(Boolean)
                    .join(" ")}
            </Text>
            <AmountField
                label={t("closing.start")}
                placeholder={format.amountText(0)}
                hint={t(period.previousId ? "closing.startHint" : "closing.firstStartHint", {
                    amount: format.money(period.floatBefore),
                })}
                {...form.field("start")}
            />
            <CashLines list="payOuts" {...form.field("payOuts")} />
            {figures && <SectionCard {...cashSection(format, figures)} />}
            <AmountField
                required
                label={t("closing.counted")}
                hint={t("closing.countedHint")}
                {...form.field("counted")}
            />
            {figures && counted !== null && (
                <Notice {...differenceLook(format, counted - expectedCash(figures))} />
            )}
            <AmountField
                label={t("closing.float")}
                placeholder={format.amountText(0)}
                hint={t("closing.floatHint")}
                {...form.field("float")}
            />
            {showsMore ? (
                <>
                    <CashLines list="elsewhere" {...form.field("elsewhere")} />
                    <Unticking records={period.cashRecords} {...form.field("untickedIds")} />
                    <TextField label={t("note")} {...form.field("note")} />
                </>
            ) : (
                <Button
                    small
                    kind="text"
                    icon="chevron-down"
                    title={t("closing.more")}
                    onPress={() => setShowsMore(true)}
                />
            )}
            {figures &&
                flowSections(format, shop, figures.flows).map((section, n) => (
                    <SectionCard key={n} {...section} />
                ))}
        </Page>
    );
};

export default CloseForm;
