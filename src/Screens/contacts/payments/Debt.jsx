import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { writeDebt } from "../../../Api/contacts/debts";
import { getStanding } from "../../../Api/contacts/ledger";
import { quoteAmount } from "../../../Api/selling/selling";
import {
    AmountField,
    Button,
    DateField,
    LabelValue,
    LoadedPage,
    Notice,
    Page,
    TextField,
    toast,
} from "../../../Components";
import { dotted } from "../../../Config/phrases";
import {
    useForm,
    useFormat,
    useLocation,
    useRecordId,
    useShop,
    useShopQuery,
} from "../../../Hooks";
import { LIMITS } from "../../../Rules/limits";
import { useApproval } from "../../counter/useApproval";
import { balanceOf } from "../describeContact";
import { useEntryDate } from "./useEntryDate";

const DebtForm = ({ account }) => {
    const { t } = useTranslation("contacts");
    const navigation = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const location = useLocation();
    const id = useRecordId();
    const entryDate = useEntryDate();
    const approval = useApproval();
    const form = useForm({
        initial: { amount: null, note: "", date: entryDate.initial },
        types: { amount: "amount" },
        onSubmit: async ({ amount, note, date }) => {
            const debt = {
                ...{ id, contactId: account.id, locationId: location.id, amount },
                note: note.trim() || t("debt.unnamed"),
                date: entryDate.chosen(date),
            };
            const sale = await approval.withinLimits(() => writeDebt(shop, debt));
            if (!sale) return false;
            toast(t("debt.saved", { amount: format.money(sale.total), name: account.name }));
            return navigation.goBack();
        },
    });

    const amount = Math.max(0, form.values.amount ?? 0);
    const { total } = quoteAmount(shop, amount, account);
    const over = total > 0 && account.creditLeft !== null ? total - account.creditLeft : 0;
    const now = balanceOf(shop, format, account);
    return (
        <Page
            form
            title={t("debt.title")}
            subtitle={account.name}
            footer={
                <Button
                    title={dotted(t("debt.save"), total > 0 && format.money(total))}
                    busy={form.busy}
                    onPress={form.submit}
                />
            }
        >
            <LabelValue strong label={now.words} value={now.amount} tone={now.tone} />
            <AmountField
                required
                autoFocus
                label={t("payment.amount")}
                hint={
                    total === amount
                        ? undefined
                        : t("debt.comesTo", { amount: format.money(total) })
                }
                {...form.field("amount")}
            />
            <TextField
                label={t("debt.what")}
                maxLength={LIMITS.name}
                onSubmitEditing={() => form.submit()}
                {...form.field("note")}
            />
            <Notice
                hue="orange"
                text={over > 0 && t("debt.overLimit", { amount: format.money(over) })}
            />
            {shop.can("giveDates") && (
                <DateField label={t("date")} max={shop.today()} {...form.field("date")} />
            )}
            {approval.sheet}
        </Page>
    );
};

/** An amount and a note on a customer's account, as in a paper debt book. */
const Debt = ({ route }) => {
    const { t } = useTranslation("contacts");
    return (
        <LoadedPage
            title={t("debt.title")}
            query={useShopQuery(getStanding, route.params.contactId)}
        >
            {account => <DebtForm account={account} />}
        </LoadedPage>
    );
};

export default Debt;
