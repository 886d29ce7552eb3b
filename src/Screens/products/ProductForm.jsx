import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { saveProduct, stockHeld } from "../../Api/products/products";
import { insistFixed } from "../../Api/sync/fixing";
import { Button, confirm, Notice, Page, toast } from "../../Components";
import { inPacks } from "../../Config/packText";
import { askToNotify } from "../../Device/alerts";
import { useForm, useFormat, useLocation, useShop } from "../../Hooks";
import { levelsInUse } from "../../Rules/products/product";
import { insist } from "../../Rules/Refusal";
import MoreFields from "./MoreFields";
import ProductFields from "./ProductFields";
import { fieldsFrom, formFor, usesMore } from "./productValues";
import SameProductButton from "./SameProductButton";

/**
 * `product` is the saved one, or what is already known of a new one. `refusal` is the server's reason
 * for not taking it, which stands beside its field until that is changed.
 */
const ProductForm = ({ product, refusal, onAdded }) => {
    const { t } = useTranslation("products");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const locationId = useLocation()?.id;
    const { id, name, archived } = product;
    const [levels] = useState(() => levelsInUse(shop.business));
    const [showsMore, setShowsMore] = useState(usesMore(product));

    /** Asks before a product is archived, and before its stock is forgotten. */
    const agrees = async (archiving, fields) => {
        if (!id || !(archiving || fields.tracksStock === false)) return true;
        const { qty, value } = await stockHeld(shop, id);
        if (!archiving && qty === 0) return true;
        const step = archiving ? "archive" : "untrack";
        const held =
            qty > 0 &&
            t(`${step}.held`, {
                quantity: inPacks(format, qty, product),
                value: format.money(value),
            });
        return confirm({
            title: t(`${step}.title`, { name }),
            message: [held, t(`${step}.message`)].filter(Boolean).join(" "),
            confirmLabel: t(`${step}.action`),
            danger: true,
        });
    };

    const options = formFor(product, levels);
    const form = useForm({
        ...options,
        onSubmit: async ({ stock, expiry }, archiving) => {
            const fields = fieldsFrom(form, product, levels);
            insist(fields.name?.trim() !== "", "required", {}, "name");
            insist(fields.price !== null, "required", {}, "price");
            if (!(await agrees(archiving, fields))) return false;
            const saved = await saveProduct(shop, {
                id,
                ...fields,
                archived: archiving,
                ...(stock && { stock: { locationId, qty: stock, expiry } }),
            });
            if (saved.reorderLevel > 0 || saved.tracksExpiry) askToNotify().catch(console.error);
            if (!id) return onAdded({ ...saved, qty: stock ?? 0 });
            await insistFixed(shop, "product", id);
            toast(t({ true: "archive.done", false: "archive.restored" }[archiving] ?? "saved"));
            return navigation.goBack();
        },
    });
    const refused = refusal && (options.aliases[refusal.field] ?? refusal.field);
    const field = own => {
        const stands = own === refused && !(own in form.changed);
        return {
            label: t(`fields.${own}`),
            ...form.field(own),
            ...(stands && { error: refusal.message }),
        };
    };

    return (
        <Page
            form
            title={t(id ? "editProduct" : "addProduct")}
            footer={
                <>
                    {refusal && <SameProductButton id={id} onDone={navigation.goBack} />}
                    <Button title={t("save")} busy={form.busy} onPress={form.submit} />
                </>
            }
        >
            <Notice
                hue="orange"
                text={archived && t("archive.notice")}
                action={{ title: t("archive.restore"), onPress: () => form.submit(false) }}
            />
            <ProductFields form={form} field={field} stockAt={!id && locationId} />
            {showsMore ? (
                <MoreFields form={form} field={field} levels={levels} />
            ) : (
                <Button
                    kind="text"
                    icon="chevron-down"
                    title={t("more")}
                    onPress={() => setShowsMore(true)}
                />
            )}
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
