import { useTranslation } from "react-i18next";
import { Chips } from "../../Components";
import { namedOptions } from "../../Config/options";
import { useShop } from "../../Hooks";

/** Chooses one person's id, or null for everyone. A shop with one person sees nothing. */
const PersonFilter = ({ value = null, onChange }) => {
    const { t } = useTranslation("counter");
    const shop = useShop();
    if (shop.people.length < 2 || !shop.can("seeAllSales")) return null;
    const people = [...shop.people].sort((a, b) => a.gone - b.gone);
    return (
        <Chips
            label={t("person")}
            options={[
                { value: null, label: t("everyone"), icon: "account-multiple-outline" },
                ...namedOptions(people),
            ]}
            value={value}
            onChange={onChange}
        />
    );
};

export default PersonFilter;
