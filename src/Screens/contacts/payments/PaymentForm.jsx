import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { recordPayment, writeOff } from "../../../Api/contacts/payments";
import {
    AmountField,
    ChoiceField,
    DateField,
    LabelValue,
    LateButton,
    Notice,
    Page,
    Tabs,
    TextField,
} from "../../../Components";
import { methodOptions } from "../../../Config/options";
import { useForm, useFormat, useLocation, useRecordId, useShop } from "../../../Hooks";
import { sum } from "../../../Rules/arithmetic";
import { usualDirection } from "../../../Rules/contacts/ledger";
import { insist } from "../../../Rules/Refusal";
import BillTicks from "./BillTicks";
import { balanceOf } from "../describeContact";

const OPPOSITE = { in: "out", out: "in" };

const PaymentForm = ({ account, bills, billId }) => {
    const { kind, balance } = account;
    const { t } = useTranslation("contacts");
    const navigation = useNavigation();
    const shop = useShop();
    const location = useLocation();
    const format = useFormat();
    const id = useRecordId();
    const [today] = useState(() => shop.today());
    const [type, setType] = useState("pay");
    const [billIds, setBillIds] = useState(billId ? [billId] : []);

    const inFull = of => Math.max(0, of === "refund" ? -balance : balance) || null;
    const openOn = ids =>
        sum(
            bills.filter(bill => ids.includes(bill.id)),
            bill => bill.open,
        ) || inFull(type);
    const form = useForm({
        initial: {
            amount: openOn(billIds),
            method: "cash",
            date: today,
            reference: "",
            reason: "",
        },
        types: { amount: "amount" },
        onSubmit: async ({ amount, method, date, reference, reason }) => {
            insist(amount !== null, "required", {}, "amount");
            const entry = { id, contactId: account.id, locationId: location.id, amount, billIds };
            const direction =
                type === "pay" ? usualDirection(kind) : OPPOSITE[usualDirection(kind)];
            // An untouched date is the day of saving, even if midnight has passed meanwhile.
            const payment = {
                method,
                reference,
                direction,
                date: date === today ? undefined : date,
            };
            await (type === "writeOff"
                ? writeOff(shop, { ...entry, reason })
                : recordPayment(shop, { ...entry, ...payment }));
            navigation.replace("PaymentReceipt", { id });
        },
    });

    const tick = ids => {
        // An amount that was typed is the money in hand, and ticking only says where it goes.
        if (form.values.amount === openOn(billIds)) form.set({ amount: openOn(ids) });
        setBillIds(ids);
    };
    const changeType = next => {
        setType(next);
        setBillIds([]);
        form.set({ amount: inFull(next) });
    };

    const types = [
        { value: "pay", label: t(`${kind}.pay`) },
        shop.can("recordMoney") && { value: "refund", label: t(`${kind}.refund`) },
        shop.can("editContacts") && { value: "writeOff", label: t("payment.writeOff") },
    ].filter(Boolean);
    const amount = form.values.amount ?? 0;
    const after = balanceOf(shop, format, {
        kind,
        balance: balance + (type === "refund" ? amount : -amount),
    });
    const extra = shop.historyReady ? amount - Math.max(balance, 0) : 0;
    const hints = {
        pay: extra > 0 && t("payment.advance", { amount: format.money(extra) }),
        refund: t(`${kind}.refundHint`),
        writeOff: t("payment.writeOffHint"),
    };
    const now = balanceOf(shop, format, account);

    return (
        <Page
            form
            title={t("payment.title")}
            subtitle={account.name}
            top={
                types.length > 1 && (
                    <Tabs
                        label={t("payment.type")}
                        options={types}
                        value={type}
                        onChange={changeType}
                    />
                )
            }
            footer={
                <LateButton
                    title={t(type === "writeOff" ? "payment.writeOff" : "payment.save")}
                    hue={type === "writeOff" ? "red" : "blue"}
                    busy={form.busy}
                    onPress={form.submit}
                />
            }
        >
            <LabelValue strong label={now.words} value={now.amount} tone={now.tone} />
            <AmountField
                required
                selectTextOnFocus
                label={t("payment.amount")}
                hint={`${t("payment.after")}: ${after.text}`}
                {...form.field("amount")}
            />
            <Notice text={hints[type]} />
            {type === "writeOff" ? (
                <TextField label={t("reason")} {...form.field("reason")} />
            ) : (
                <>
                    <ChoiceField
                        label={t("payment.method")}
                        options={methodOptions(shop.business)}
                        {...form.field("method")}
                    />
                    <DateField label={t("date")} max={shop.today()} {...form.field("date")} />
                    <TextField label={t("payment.reference")} {...form.field("reference")} />
                </>
            )}
            {type !== "refund" && <BillTicks bills={bills} ticked={billIds} onChange={tick} />}
        </Page>
    );
};

export default PaymentForm;
