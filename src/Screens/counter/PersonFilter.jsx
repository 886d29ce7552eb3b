import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, OptionSheet } from "../../Components";
import { namedOptions } from "../../Config/options";
import { spoken } from "../../Config/phrases";
import { useShop } from "../../Hooks";

/** Chooses one person's id, or null for everyone. A shop with one person sees nothing. */
const PersonFilter = ({ value = null, onChange }) => {
    const { t } = useTranslation("counter");
    const shop = useShop();
    const [choosing, setChoosing] = useState(false);
    if (shop.people.length < 2 || !shop.can("seeAllSales")) return null;
    const people = [...shop.people].sort((a, b) => a.gone - b.gone);
    const options = [{ value: null, label: t("everyone") }, ...namedOptions(people)];
    const chosen = options.find(option => option.value === value)?.label;
    return (
        <>
            <Button
                small
                kind={value ? "solid" : "tint"}
                title={value ? chosen : t("who")}
                label={spoken(t("who"), chosen)}
                onPress={() => setChoosing(true)}
            />
            <OptionSheet
                visible={choosing}
                title={t("whose")}
                options={options}
                value={value}
                onChange={onChange}
                onClose={() => setChoosing(false)}
            />
        </>
    );
};

export default PersonFilter;
