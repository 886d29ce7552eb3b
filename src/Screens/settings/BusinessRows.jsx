import { useTranslation } from "react-i18next";
import { useShop } from "../../Hooks";
import RowGroup from "./RowGroup";
import { useScreenRows } from "./useScreenRows";

const groupsOn = plan => ({
    "groups.business": [
        ["BusinessDetails", "store-outline", "blue", "details.title", "rows.details"],
        ["Locations", "store-marker-outline", "teal", "team:locations.title", "rows.locations"],
        ["Plan", "star-outline", "orange", "plan.title", `plan.names.${plan}`],
    ],
    "counter:groups.selling": [
        ["Printer", "printer-pos-outline", "grey"],
        ["PaymentMethods", "wallet-outline", "green", "money:ways.title", "money:ways.row"],
        ["TillSettings", "tag-multiple-outline", "pink"],
        [
            "CloseTill",
            "cash-register",
            "teal",
            "counter:closing.title",
            "counter:menu.closeTill.hint",
        ],
    ],
    "counter:groups.people": [
        ["Team", "account-key-outline", "purple", "team:title", "rows.team"],
        ["Staff", "dialpad", "indigo", "counter:staff.title", "counter:staff.hint"],
        [
            "CashierLimits",
            "shield-account-outline",
            "red",
            "counter:limits.title",
            "counter:limits.hint",
        ],
    ],
});

const BusinessRows = () => {
    const { t } = useTranslation("settings");
    const shop = useShop();
    const rowsTo = useScreenRows();
    return Object.entries(groupsOn(shop.business.plan)).map(([title, screens]) => {
        const rows = rowsTo(screens, { count: shop.locations.length });
        return (
            rows.length > 0 && (
                <RowGroup key={title} title={t(title)}>
                    {rows}
                </RowGroup>
            )
        );
    });
};

export default BusinessRows;
