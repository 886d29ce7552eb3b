import { worksAlone } from "../Config/people";

const entry = (key, icon, hue, name, permission, params) => ({
    key,
    icon,
    hue,
    name,
    permission,
    params,
});

/** The drawer's entries, in order. `key` names their words in the strings under `menu`. */
export const MENU = [
    entry("home", "home-outline", "blue", "Home"),
    entry("sell", "cart-outline", "green", "Sell", "sell"),
    entry("sales", "receipt-text-outline", "orange", "Sales"),
    {
        ...entry("closeTill", "cash-register", "teal", "CloseTill", "sell"),
        // Someone who works alone finds it in Settings, until they have used it.
        isUsedBy: shop => !worksAlone(shop) || shop.books.meta.lastClose,
    },
    entry("customers", "account-group-outline", "indigo", "Contacts", null, { kind: "customer" }),
    entry("suppliers", "truck-outline", "teal", "Contacts", "seeSuppliers", { kind: "supplier" }),
    entry("products", "tag-outline", "pink", "Products"),
    entry("inventory", "package-variant-closed", "purple", "Inventory"),
    entry("orders", "clipboard-list-outline", "orange", "Orders", "manageStock"),
    entry("money", "wallet-outline", "green", "Money", "recordMoney"),
    entry("reports", "chart-bar", "blue", "Reports", "seeReports"),
    entry("activity", "history", "teal", "Activity", "seeActivity"),
    entry("team", "account-key-outline", "red", "Team", "manageBusiness"),
    entry("settings", "cog-outline", "grey", "Settings", "useSettings"),
];

/**
 * `permission` is nothing, one permission, or a list of which any will do. Staff may open an
 * `approvable` screen, which asks for the member's PIN before it saves.
 */
export const isOpenTo = (shop, { permission, approvable }) =>
    !permission ||
    [permission].flat().some(one => shop.can(one) || (approvable && shop.counter.canApprove(one)));
