import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { saveContact } from "../../../Api/contacts/contacts";
import { ActionTile, Card, confirm, Grid } from "../../../Components";
import { useAction, useShop } from "../../../Hooks";
import { call, email, phoneOf, whatsApp } from "./reach";
import Reminder from "./Reminder";

const tile = (label, icon, hue, onPress) => ({ label, icon, hue, onPress });

const ContactActions = ({ account }) => {
    const { id, kind, name, archived } = account;
    const { t } = useTranslation("contacts");
    const { navigate } = useNavigation();
    const shop = useShop();
    const [reminding, setReminding] = useState(false);
    const archiving = useAction(async () => {
        const question = {
            title: t("page.archiveTitle", { name }),
            message: t("page.archiveMessage"),
            confirmLabel: t("page.archive"),
        };
        if (archived || (await confirm(question)))
            await saveContact(shop, { id, archived: !archived });
    });

    const phone = phoneOf(account);
    const sells = kind === "customer" && shop.can("sell");
    const receives = kind === "supplier" && shop.can("manageStock");
    const edits = shop.can("editContacts");
    const reminds = kind === "customer" && account.balance > 0 && shop.can("takePayments");
    const main = [
        phone && tile("page.call", "phone", "blue", () => call(phone)),
        phone?.startsWith("+") && tile("page.whatsApp", "whatsapp", "green", () => whatsApp(phone)),
        account.email && tile("page.email", "email-outline", "purple", () => email(account.email)),
        sells &&
            !archived &&
            tile("customer.trade", "cart-outline", "orange", () =>
                navigate("Sell", { customerId: id }),
            ),
        receives &&
            !archived &&
            tile("supplier.trade", "truck-outline", "teal", () =>
                navigate("Receive", { supplierId: id }),
            ),
    ].filter(Boolean);
    const others = [
        tile("history.title", "history", "grey", () => navigate("ContactHistory", { id })),
        tile("statement.title", "file-document-outline", "blue", () =>
            navigate("Statement", { id }),
        ),
        reminds && tile("reminder.title", "bell-ring-outline", "orange", () => setReminding(true)),
        receives &&
            tile("page.sendBack", "keyboard-return", "orange", () =>
                navigate("SupplierReturn", { supplierId: id }),
            ),
        edits &&
            tile("edit", "pencil-outline", "purple", () => navigate("ContactEdit", { id, kind })),
        edits && tile("merge.title", "call-merge", "teal", () => navigate("ContactMerge", { id })),
        edits &&
            tile(
                archived ? "page.restore" : "page.archive",
                "archive-outline",
                "grey",
                archiving.run,
            ),
    ].filter(Boolean);
    const draw = (tiles, solid) =>
        tiles.map(one => <ActionTile key={one.icon} solid={solid} {...one} label={t(one.label)} />);

    return (
        <>
            {main.length > 0 && <Grid columns={main.length}>{draw(main, true)}</Grid>}
            <Card>
                <Grid columns={Math.min(3, others.length)}>{draw(others)}</Grid>
            </Card>
            {reminding && <Reminder account={account} onClose={() => setReminding(false)} />}
        </>
    );
};

export default ContactActions;
