import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Field, ListRow } from "../../Components";
import { dotted } from "../../Config/phrases";
import { useFormat } from "../../Hooks";
import { MOST_PACKS } from "../../Rules/products/product";
import PackSheet from "./PackSheet";

/** The packs of `product`, which holds the form's values. */
const PacksField = ({ product, levels, value, onChange, ...field }) => {
    const { t } = useTranslation("products");
    const format = useFormat();
    const [editing, setEditing] = useState(null);
    return (
        <Field hint={value.length === 0 ? t("packs.hint") : undefined} {...field}>
            {value.map(pack => (
                <ListRow
                    key={pack.id}
                    icon="package-variant-closed"
                    hue="pink"
                    title={pack.name}
                    subtitle={dotted(
                        t("packs.holds", { quantity: format.quantity(pack.size, product.unit) }),
                        pack.barcode,
                    )}
                    value={pack.price ? format.money(pack.price) : t("noPrice")}
                    onPress={() => setEditing({ pack })}
                />
            ))}
            {value.length < MOST_PACKS && (
                <Button
                    small
                    kind="tint"
                    icon="plus"
                    title={t("packs.add")}
                    onPress={() => setEditing({})}
                />
            )}
            {editing && (
                <PackSheet
                    product={product}
                    pack={editing.pack}
                    levels={levels}
                    onChange={onChange}
                    onClose={() => setEditing(null)}
                />
            )}
        </Field>
    );
};

export default PacksField;
