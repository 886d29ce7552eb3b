import { useTranslation } from "react-i18next";
import { closeBooks, reopenBooks } from "../../Api/money/closingBooks";
import { Button, confirm, DateField, Notice, Page, Text, toast } from "../../Components";
import { periodOf } from "../../Config/periods";
import { useAction, useForm, useFormat, useShop } from "../../Hooks";
import { addDays, later } from "../../Rules/dates";

const CloseBooks = ({ navigation }) => {
    const { t } = useTranslation("money", { keyPrefix: "books" });
    const shop = useShop();
    const format = useFormat();
    const today = shop.today();
    const { closedThrough } = shop.business;
    const closedTo = date => t("closedTo", { date: format.date(date) });
    const mayReopen = message =>
        confirm({ title: t("reopenTitle"), message, confirmLabel: t("reopen") });

    const form = useForm({
        initial: { date: later(periodOf("lastMonth", today).to, closedThrough ?? "") },
        guard: false,
        async onSubmit({ date }) {
            const opensDays = date && closedThrough && date < closedThrough;
            if (opensDays && !(await mayReopen(t("reopenAfter", { date: format.date(date) }))))
                return false;
            await closeBooks(shop, { date });
            toast(closedTo(date));
            return navigation.goBack();
        },
    });
    const reopening = useAction(async () => {
        if (await mayReopen(t("reopenAll"))) await reopenBooks(shop);
    });

    return (
        <Page
            form
            title={t("title")}
            footer={<Button title={t("title")} busy={form.busy} onPress={form.submit} />}
        >
            <Notice
                icon={closedThrough ? "lock-outline" : "lock-open-variant-outline"}
                text={closedThrough ? closedTo(closedThrough) : t("open")}
                action={closedThrough && { title: t("reopenEvery"), onPress: reopening.run }}
            />
            <Text tone="muted">{t("hint")}</Text>
            <DateField
                required
                label={t("date")}
                hint={t("dateHint")}
                max={addDays(today, -1)}
                {...form.field("date")}
            />
        </Page>
    );
};

export default CloseBooks;
