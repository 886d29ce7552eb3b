import { useTranslation } from "react-i18next";
import { Chips } from "../../Components";

/** The choice between a product's unit (null) and its packs. Nothing for a product with no pack. */
const PackChips = ({ product, value, onChange }) => {
    const { t } = useTranslation("products");
    if (!product?.packs?.length) return null;
    const { packs, unit } = product;
    return (
        <Chips
            wrap
            label={t("packs.choose")}
            options={[
                { value: null, label: unit ?? t("packs.single") },
                ...packs.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={value?.id ?? null}
            onChange={id => onChange(packs.find(pack => pack.id === id) ?? null)}
        />
    );
};

export default PackChips;
