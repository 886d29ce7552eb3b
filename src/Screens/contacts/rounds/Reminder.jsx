import { useState } from "react";
import { useTranslation } from "react-i18next";
import { noteReminder } from "../../../Api/contacts/contacts";
import { ActionTile, Grid, TextField, toast } from "../../../Components";
import { shareText } from "../../../Device/share";
import { useAction, useFormat, useShop } from "../../../Hooks";
import { reminderText } from "../../../Paper/reminder";
import { phoneOf, sms, whatsApp } from "../page/reach";

/** A message about a `debt`, which can be changed and is then opened in another app to be sent. */
const Reminder = ({ debt, onSent }) => {
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const format = useFormat();
    const [edited, setEdited] = useState(null);
    const text = edited ?? reminderText(debt, shop.business, format);
    const share = async () => {
        const outcome = await shareText(text);
        if (outcome === "copied") toast(t("reminder.copied"));
        return outcome !== "cancelled";
    };
    const { run } = useAction(async send => {
        if (!(await send(phoneOf(debt), text))) return;
        await noteReminder(shop, debt.id);
        onSent?.();
    });
    const ways = [
        ["page.whatsApp", "whatsapp", "green", whatsApp],
        ["reminder.sms", "message-text-outline", "blue", sms],
        ["share", "share-variant-outline", "grey", share],
    ];
    return (
        <>
            <TextField
                multiline
                numberOfLines={11}
                label={t("reminder.message")}
                hint={phoneOf(debt) ? undefined : t("reminder.noPhone")}
                value={text}
                onChange={setEdited}
            />
            <Grid columns={ways.length}>
                {ways.map(([key, icon, hue, send]) => (
                    <ActionTile
                        key={key}
                        solid
                        hue={hue}
                        icon={icon}
                        label={t(key)}
                        onPress={() => run(send)}
                    />
                ))}
            </Grid>
        </>
    );
};

export default Reminder;
