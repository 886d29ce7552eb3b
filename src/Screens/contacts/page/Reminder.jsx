import { useState } from "react";
import { useTranslation } from "react-i18next";
import { noteReminder } from "../../../Api/contacts/contacts";
import { ActionTile, Grid, Sheet, TextField, toast } from "../../../Components";
import { shareText } from "../../../Device/share";
import { useAction, useFormat, useShop } from "../../../Hooks";
import { phoneOf, sms, whatsApp } from "./reach";

const Reminder = ({ account, onClose }) => {
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const format = useFormat();
    const [text, setText] = useState(() =>
        t(account.overdue > 0 ? "reminder.lateText" : "reminder.text", {
            name: account.person || account.name,
            business: shop.business.name,
            balance: format.money(account.balance),
            overdue: format.money(account.overdue),
        }),
    );
    const share = async () => {
        const outcome = await shareText(text);
        if (outcome === "copied") toast(t("reminder.copied"));
        return outcome !== "cancelled";
    };
    const { run } = useAction(async send => {
        if (!(await send(phoneOf(account), text))) return;
        await noteReminder(shop, account.id);
        onClose();
    });
    return (
        <Sheet title={t("reminder.title")} onClose={onClose}>
            <TextField
                multiline
                numberOfLines={6}
                label={t("reminder.message")}
                value={text}
                onChange={setText}
            />
            <Grid columns={3}>
                <ActionTile
                    solid
                    hue="green"
                    icon="whatsapp"
                    label={t("page.whatsApp")}
                    onPress={() => run(whatsApp)}
                />
                <ActionTile
                    solid
                    icon="message-text-outline"
                    label={t("reminder.sms")}
                    onPress={() => run(sms)}
                />
                <ActionTile
                    solid
                    hue="grey"
                    icon="share-variant-outline"
                    label={t("share")}
                    onPress={() => run(share)}
                />
            </Grid>
        </Sheet>
    );
};

export default Reminder;
