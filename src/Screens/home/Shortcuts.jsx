import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useWindowDimensions } from "react-native";
import { ActionTile, Grid, scaled } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { sizes, space } from "../../Config/theme";
import { useShop } from "../../Hooks";
import { useOpener } from "../useOpener";

const t = wordsIn("home");

const SHOWN = 4;

const CUSTOMERS = {
    key: "customers",
    icon: "account-group-outline",
    hue: "indigo",
    to: ["Contacts", { kind: "customer" }],
};

/** Besides Customers, a member gets the first few that their role allows. */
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
    { key: "products", icon: "tag-outline", hue: "pink", to: ["Products"] },
    { key: "closeTill", icon: "cash-register", hue: "teal", permission: "sell", to: ["CloseTill"] },
];

const Shortcuts = () => {
    const opener = useOpener(useNavigation().navigate);
    const shop = useShop();
    const allowed = SHORTCUTS.filter(({ permission }) => !permission || shop.can(permission));
    const [first, ...others] = allowed.slice(0, SHOWN - 1);
    const fitsOneRow = useWindowDimensions().width >= SHOWN * scaled(sizes.emblem) + space.xl;
    return (
        <Grid columns={fitsOneRow ? SHOWN : 2}>
            {[first, CUSTOMERS, ...others].map(({ key, icon, hue, to }) => (
                <ActionTile
                    key={key}
                    icon={icon}
                    hue={hue}
                    label={t(`shortcuts.${key}`)}
                    {...opener(...to)}
                />
            ))}
        </Grid>
    );
};

export default memo(Shortcuts);
