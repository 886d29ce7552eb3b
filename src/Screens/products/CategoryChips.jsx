import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { listCategories } from "../../Api/products/products";
import { Chips } from "../../Components";
import { namedOptions } from "../../Config/options";
import { useShopQuery } from "../../Hooks";

export const ALL = "all";

/** All, each category, and any `extra` choices. Nothing when All is the only one. */
const CategoryChips = ({ extra = [], value, onChange }) => {
    const { t } = useTranslation("products");
    const categories = useShopQuery(listCategories).data;
    const options = [{ value: ALL, label: t("all") }, ...namedOptions(categories ?? []), ...extra];
    const isRemoved = Boolean(categories) && !options.some(option => option.value === value);
    useEffect(() => {
        if (isRemoved) onChange(ALL);
    }, [isRemoved, onChange]);
    return options.length > 1 ? (
        <Chips label={t("fields.category")} options={options} value={value} onChange={onChange} />
    ) : null;
};

export default CategoryChips;
