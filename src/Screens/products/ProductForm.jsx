import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { saveProduct } from "../../Api/products/products";
import { Button, confirm, Notice, Page, toast } from "../../Components";
import { askToNotify } from "../../Device/alerts";
import { useForm, useShop } from "../../Hooks";
import ProductFields from "./ProductFields";

const BLANK = {
    name: "",
    price: null,
    cost: null,
    barcode: "",
    sku: "",
    unit: "",
    categoryId: null,
    reorderLevel: null,
    taxable: true,
    tracksExpiry: false,
    photoId: null,
};
const TYPES = { price: "amount", cost: "amount", reorderLevel: "quantity" };

const valuesOf = product =>
    Object.fromEntries(
        Object.entries(BLANK).map(([name, blank]) => [name, product[name] ?? blank]),
    );

/** `product` is the saved one, or what is already known of a new one. */
const ProductForm = ({ product, onAdded }) => {
    const { t } = useTranslation("products");
    const shop = useShop();
    const navigation = useNavigation();
    const { id, name, archived } = product;

    const form = useForm({
        initial: valuesOf(product),
        types: TYPES,
        onSubmit: async (values, archiving) => {
            if (
                archiving &&
                !(await confirm({
                    title: t("archive.title", { name }),
                    message: t("archive.message"),
                    confirmLabel: t("archive.action"),
                    danger: true,
                }))
            )
                return false;
            const fields = id ? form.changed : values;
            const saved = await saveProduct(shop, {
                id,
                ...fields,
                ...(fields.cost === null && { cost: 0 }),
                ...(fields.reorderLevel === null && { reorderLevel: 0 }),
                archived: archiving,
            });
            if (saved.reorderLevel > 0 || saved.tracksExpiry) askToNotify().catch(console.error);
            if (!id) return onAdded(saved);
            toast(t({ true: "archive.done", false: "archive.restored" }[archiving] ?? "saved"));
            return navigation.goBack();
        },
    });

    return (
        <Page
            form
            title={t(id ? "editProduct" : "addProduct")}
            footer={<Button title={t("save")} busy={form.busy} onPress={form.submit} />}
        >
            <Notice
                hue="orange"
                text={archived && t("archive.notice")}
                action={{ title: t("archive.restore"), onPress: () => form.submit(false) }}
            />
            <ProductFields form={form} />
            {Boolean(id) && !archived && (
                <Button
                    kind="outline"
                    hue="red"
                    icon="archive-outline"
                    title={t("archive.action")}
                    onPress={() => form.submit(true)}
                />
            )}
        </Page>
    );
};

export default ProductForm;
