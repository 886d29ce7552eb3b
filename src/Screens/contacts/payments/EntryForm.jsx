import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
    AmountField,
    Button,
    ChoiceField,
    DateField,
    LabelValue,
    Notice,
    Page,
    SwitchField,
    Tabs,
    TextField,
} from "../../../Components";
import { methodOptions } from "../../../Config/options";
import { dotted } from "../../../Config/phrases";
import {
    useForm,
    useFormat,
    useLocation,
    useLocationName,
    useRecordId,
    useShop,
} from "../../../Hooks";
import { sum } from "../../../Rules/arithmetic";
import { insist } from "../../../Rules/Refusal";
import { balanceOf } from "../describeContact";
import BillTicks from "./BillTicks";
import { ENTRY_TYPES } from "./entryTypes";
import { useEntryDate } from "./useEntryDate";

const openOn = bills => sum(bills, bill => bill.open);

/** The amount that is offered until one is typed: the ticked bills, or else the whole balance. */
const suggested = (account, type, billIds) => {
    const { sign, inFull } = ENTRY_TYPES[type];
    const ticked = sign < 0 && openOn(account.bills.filter(bill => billIds.includes(bill.id)));
    return ticked || (inFull && Math.max(0, -sign * account.balance)) || null;
};

/** One of `types` of entry on an `account`, which comes with its open `bills`. */
const EntryForm = ({ title, account, types, start }) => {
    const { kind, balance } = account;
    const { t } = useTranslation("contacts");
    const navigation = useNavigation();
    const shop = useShop();
    const location = useLocation(start.locationId);
    const format = useFormat();
    const id = useRecordId();
    const entryDate = useEntryDate();
    const [type, setType] = useState(start.type);
    const [billIds, setBillIds] = useState(start.billId ? [start.billId] : []);
    const [isTyped, setTyped] = useState(Boolean(start.amount));
    const { sign, isMoney, isDated, needsReason, words, save } = ENTRY_TYPES[type];

    const billsOn = date => account.bills.filter(bill => !(isDated && bill.date > date));
    const form = useForm({
        initial: {
            amount: start.amount || suggested(account, type, billIds),
            method: start.method ?? "cash",
            date: start.date ?? entryDate.initial,
            reference: start.reference ?? "",
            reason: "",
            advance: false,
        },
        types: { amount: "amount" },
        onSubmit: async values => {
            insist(values.amount !== null, "required", {}, "amount");
            insist(values.amount > 0, "aboveZero", {}, "amount");
            const date = entryDate.chosen(values.date);
            const ticked = billIds.filter(one => billsOn(date).some(bill => bill.id === one));
            const place = { id, contactId: account.id, locationId: location.id };
            await save(shop, { ...values, ...place, date, billIds: ticked }, kind);
            navigation.replace("PaymentReceipt", { id, fresh: true });
        },
    });

    // An amount that was typed is the money in hand. Tabs and ticks only say where it goes.
    const choose = (nextType, nextIds) => {
        setType(nextType);
        setBillIds(nextIds);
        if (!isTyped) form.set({ amount: suggested(account, nextType, nextIds) });
    };
    const amountField = form.field("amount");
    const typeAmount = text => {
        setTyped(text.trim() !== "");
        amountField.onChange(text);
    };

    const bills = billsOn(entryDate.chosen(form.values.date));
    const amount = Math.max(0, form.values.amount ?? 0);
    const isPaying = type === "pay" && shop.historyReady;
    const recoverable = isPaying
        ? Math.min(account.writtenOff, Math.max(0, amount - openOn(bills)))
        : 0;
    const recovered = form.values.advance ? 0 : recoverable;
    const ahead = isPaying ? amount - recovered - Math.max(balance, 0) : 0;
    const now = balanceOf(shop, format, account);
    const after = balanceOf(shop, format, { kind, balance: balance + sign * amount + recovered });
    const say = (key, figure) => figure > 0 && t(key, { amount: format.money(figure) });
    const [, hint] = words(kind);

    return (
        <Page
            form
            title={title}
            subtitle={dotted(account.name, useLocationName(location.id))}
            top={
                types.length > 1 && (
                    <Tabs
                        label={t("payment.type")}
                        options={types.map(value => ({
                            value,
                            label: t(ENTRY_TYPES[value].words(kind)[0]),
                        }))}
                        value={type}
                        onChange={next => choose(next, billIds)}
                    />
                )
            }
            footer={
                <Button
                    title={dotted(t(`payment.save.${type}`), amount > 0 && format.money(amount))}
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
                {...amountField}
                onChange={typeAmount}
            />
            <Notice text={hint && t(hint)} />
            <Notice text={say("payment.recovers", recovered)} />
            <Notice text={say("payment.advance", ahead)} />
            {recoverable > 0 && (
                <SwitchField
                    label={t("payment.keepAsAdvance")}
                    hint={t("payment.keepAsAdvanceHint")}
                    {...form.field("advance")}
                />
            )}
            {isMoney ? (
                <>
                    <ChoiceField
                        label={t("payment.method")}
                        options={methodOptions(shop.business)}
                        {...form.field("method")}
                    />
                    <TextField label={t("payment.reference")} {...form.field("reference")} />
                </>
            ) : (
                <TextField required={needsReason} label={t("reason")} {...form.field("reason")} />
            )}
            {isDated && shop.can("giveDates") && (
                <DateField label={t("date")} max={shop.today()} {...form.field("date")} />
            )}
            {sign < 0 && (
                <BillTicks bills={bills} ticked={billIds} onChange={ids => choose(type, ids)} />
            )}
        </Page>
    );
};

export default EntryForm;
