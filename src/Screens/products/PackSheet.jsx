import { useTranslation } from "react-i18next";
import { AmountField, Button, QuantityField, Row, Sheet, TextField } from "../../Components";
import { useForm, useFormat } from "../../Hooks";
import { amountOf } from "../../Rules/arithmetic";
import { newId } from "../../Rules/ids";
import { checkedPack } from "../../Rules/products/product";
import BarcodeField from "./BarcodeField";
import LevelPriceFields from "./LevelPriceFields";
import { levelPrices, levelTypes, levelValues } from "./productValues";

/** Adds a pack to the form's `product`, or changes or removes the given one. */
const PackSheet = ({ product, pack, levels, onChange, onClose }) => {
    const { t } = useTranslation("products");
    const format = useFormat();
    const { packs, unit } = product;
    const finish = next => {
        onChange(next);
        onClose();
    };
    const usualPrice = size => amountOf(size ?? 0, product.asksPrice ? 0 : (product.price ?? 0));
    const form = useForm({
        initial: {
            name: "",
            size: null,
            price: null,
            ...pack,
            barcode: pack?.barcode ?? "",
            ...levelValues(levels, pack?.prices),
        },
        types: { size: "quantity", price: "amount", ...levelTypes(levels) },
        guard: false,
        onSubmit: values => {
            const { name, size, barcode } = values;
            const price = values.price ?? usualPrice(size);
            const prices = levelPrices(levels, values, pack?.prices);
            const next = checkedPack(
                { id: pack?.id ?? newId(), name, size, price, barcode, prices },
                packs,
            );
            finish(pack ? packs.map(one => (one === pack ? next : one)) : [...packs, next]);
        },
    });
    const usual = usualPrice(form.values.size);
    return (
        <Sheet
            title={pack?.name ?? t("packs.add")}
            onClose={onClose}
            footer={<Button title={t("done")} onPress={form.submit} />}
        >
            <TextField
                required
                autoFocus={!pack}
                kind="name"
                label={t("packs.name")}
                hint={t("packs.nameHint")}
                {...form.field("name")}
            />
            <Row wrap align="flex-start" gap="ms">
                <QuantityField
                    grow
                    required
                    unit={unit}
                    label={t("packs.size")}
                    {...form.field("size")}
                />
                <AmountField
                    grow
                    label={t("packs.price")}
                    placeholder={usual > 0 ? format.amountText(usual) : undefined}
                    {...form.field("price")}
                />
            </Row>
            <LevelPriceFields form={form} levels={levels} />
            <BarcodeField label={t("packs.barcode")} {...form.field("barcode")} />
            {pack && (
                <Button
                    kind="text"
                    hue="red"
                    title={t("remove")}
                    onPress={() => finish(packs.filter(one => one !== pack))}
                />
            )}
        </Sheet>
    );
};

export default PackSheet;
