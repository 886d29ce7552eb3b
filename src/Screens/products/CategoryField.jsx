import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listCategories } from "../../Api/products/products";
import { IconButton, Row, SelectField } from "../../Components";
import { namedOptions } from "../../Config/options";
import { useShopQuery } from "../../Hooks";
import CategorySheet from "./CategorySheet";

const CategoryField = ({ value, onChange, error }) => {
    const { t } = useTranslation("products");
    const categories = useShopQuery(listCategories).data ?? [];
    const [adding, setAdding] = useState(false);
    const options = [{ value: null, label: t("categories.none") }, ...namedOptions(categories)];
    return (
        <Row align="flex-end">
            <SelectField
                grow
                label={t("fields.category")}
                placeholder={t("categories.none")}
                options={options}
                value={value ?? ""}
                onChange={onChange}
                error={error}
            />
            <IconButton
                tinted
                icon="plus"
                tone="blue"
                label={t("categories.add")}
                onPress={() => setAdding(true)}
            />
            {adding && (
                <CategorySheet
                    onSaved={category => onChange(category.id)}
                    onClose={() => setAdding(false)}
                />
            )}
        </Row>
    );
};

export default CategoryField;
