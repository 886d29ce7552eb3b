import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { getDebt } from "../../../Api/contacts/rounds";
import { ActionTile, Grid, scaled, Sheet } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { sizes } from "../../../Config/theme";
import { useAction, useShop } from "../../../Hooks";
import Reminder from "../rounds/Reminder";

const t = wordsIn("contacts");

/** The one row of everyday actions. The rare ones are in the header's menu. */
const ContactActions = ({ account }) => {
    const { id, kind, archived } = account;
    const { navigate } = useNavigation();
    const shop = useShop();
    const [debt, setDebt] = useState(null);
    const reminding = useAction(async () => setDebt(await getDebt(shop, id)));

    const tile = (key, icon, hue, onPress) => ({ label: t(key), icon, hue, onPress });
    const open = (screen, params) => () => navigate(screen, params);
    const sells = kind === "customer" && !archived && shop.can("sell");
    const buys = kind === "supplier" && shop.can("manageStock");
    const reminds =
        kind === "customer" && account.balance > 0 && shop.historyReady && shop.can("takePayments");
    const tiles = [
        sells && tile("customer.trade", "cart-outline", "green", open("Sell", { customerId: id })),
        sells &&
            tile("debt.title", "notebook-edit-outline", "indigo", open("Debt", { contactId: id })),
        reminds && tile("reminder.title", "bell-ring-outline", "orange", reminding.run),
        buys &&
            !archived &&
            tile("supplier.trade", "truck-outline", "teal", open("Receive", { supplierId: id })),
        buys &&
            tile(
                "page.sendBack",
                "keyboard-return",
                "orange",
                open("SupplierReturn", { supplierId: id }),
            ),
        tile("history.title", "history", "grey", open("ContactHistory", { id })),
    ].filter(Boolean);
    const fitInOneRow = useWindowDimensions().width >= tiles.length * scaled(sizes.emblem);

    return (
        <>
            <Grid columns={fitInOneRow ? tiles.length : 2}>
                {tiles.map(one => (
                    <ActionTile key={one.icon} solid {...one} />
                ))}
            </Grid>
            {debt && (
                <Sheet title={t("reminder.title")} onClose={() => setDebt(null)}>
                    <Reminder debt={debt} onSent={() => setDebt(null)} />
                </Sheet>
            )}
        </>
    );
};

export default ContactActions;
