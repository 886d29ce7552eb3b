import { useTranslation } from "react-i18next";
import { ListRow, Text } from "../../Components";
import { inPacks } from "../../Config/packText";
import { dotted } from "../../Config/phrases";
import { useFormat } from "../../Hooks";
import { sum } from "../../Rules/arithmetic";
import { fieldName } from "./fieldName";

/** How each field's value reads, where it is not plain text. */
const wordsFor = (t, format, categories) => {
    const prices = byLevel => Object.values(byLevel).map(format.money).join(" / ");
    const price = amount => (amount ? format.money(amount) : t("products:noPrice"));
    const pack = one =>
        dotted(
            `${one.name} × ${format.quantity(one.size)}`,
            price(one.price),
            prices(one.prices),
            one.barcode,
        );
    return {
        price,
        prices,
        cost: format.money,
        taxRate: format.percent,
        reorderLevel: format.quantity,
        categoryId: id => categories.get(id),
        barcodes: codes => codes.join(", "),
        packs: packs => packs.map(pack).join("; "),
    };
};

/** A row of a product list, with what it changes on a product that the shop has. */
const ProductRow = ({ row: { line, name, product, known, write }, preview }) => {
    const { t } = useTranslation("importing");
    const format = useFormat();
    const words = wordsFor(t, format, preview.categories);
    const say = (field, value) => {
        if (typeof value === "boolean") return t(value ? "yes" : "no");
        return (
            ((value ?? null) !== null && (words[field] ? words[field](value) : value)) || t("blank")
        );
    };
    const place = t("line", { line });
    const qty = sum(write?.stock ?? [], batch => batch.qty);
    const stock =
        qty > 0 &&
        t("products:inStock", { quantity: inPacks(format, qty, { ...known, ...write.patch }) });
    const changes = Object.entries(write?.patch ?? {}).filter(
        ([field]) => !write.isNew || field === "packs",
    );
    return (
        <>
            <ListRow
                title={name || place}
                subtitle={dotted(name && place, product?.sku, product?.category, stock)}
                value={product && words.price(product.price ?? known?.price)}
                valueCaption={
                    product?.taxRate > 0 && t("tax", { rate: format.percent(product.taxRate) })
                }
            />
            {changes.map(([field, value]) => (
                <Text key={field} variant="caption" tone="blue">
                    {t(write.isNew ? "gives" : "changes", {
                        field: fieldName("product", field),
                        from: say(field, known?.[field]),
                        to: say(field, value),
                    })}
                </Text>
            ))}
        </>
    );
};

export default ProductRow;
