import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ActionTile, Grid } from "../../Components";
import { useShop } from "../../Hooks";

const SHOWN = 3;

/** A member gets the first few that their role allows. */
const SHORTCUTS = [
    { key: "sell", icon: "cart-outline", hue: "green", permission: "sell", to: ["Sell"] },
    {
        key: "receive",
        icon: "truck-delivery-outline",
        hue: "purple",
        permission: "manageStock",
        to: ["Receive"],
    },
    {
        key: "addProduct",
        icon: "tag-plus-outline",
        hue: "pink",
        permission: "manageProducts",
        to: ["ProductEdit"],
    },
    {
        key: "addExpense",
        icon: "receipt-text-plus-outline",
        hue: "orange",
        permission: "recordMoney",
        to: ["ExpenseEdit"],
    },
    {
        key: "payment",
        icon: "cash-plus",
        hue: "green",
        permission: "recordMoney",
        to: ["PaymentEntry"],
    },
    { key: "reports", icon: "chart-bar", hue: "blue", permission: "seeReports", to: ["Reports"] },
    {
        key: "customers",
        icon: "account-group-outline",
        hue: "indigo",
        to: ["Contacts", { kind: "customer" }],
    },
    { key: "products", icon: "tag-outline", hue: "pink", to: ["Products"] },
];

const Shortcuts = () => {
    const { t } = useTranslation("home");
    const { navigate } = useNavigation();
    const shop = useShop();
    const allowed = SHORTCUTS.filter(({ permission }) => !permission || shop.can(permission));
    return (
        <Grid columns={SHOWN}>
            {allowed.slice(0, SHOWN).map(({ key, icon, hue, to }) => (
                <ActionTile
                    key={key}
                    icon={icon}
                    hue={hue}
                    label={t(`shortcuts.${key}`)}
                    onPress={() => navigate(...to)}
                />
            ))}
        </Grid>
    );
};

export default memo(Shortcuts);
