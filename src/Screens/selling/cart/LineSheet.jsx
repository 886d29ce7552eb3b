import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AmountField, Button, QuantityField, Row, Sheet } from "../../../Components";
import { useForm, useFormat, useShop } from "../../../Hooks";
import { amountOf } from "../../../Rules/arithmetic";
import { packCopy, sizeOf } from "../../../Rules/products/packs";
import { insist } from "../../../Rules/Refusal";
import { countOf, offerOf, quantityWorth } from "../../../Rules/selling/cart";
import { levelOf, priceOf } from "../../../Rules/selling/prices";
import PackChips from "../../products/PackChips";
import { useCartState, useTill } from "../useTill";
import LineButtons from "./LineButtons";
import { useDiscount } from "./useDiscount";
import { useLastPrices, useLineChecks } from "./useLineChecks";

/** Goods in these units are often asked for by amount, so that field is not kept under More. */
const MEASURED = /^(k?g|kgs|kilos?|grams?|lbs?|oz|m?l|ltr|lit(re|er)s?|c?m|yds?)$/i;

/** One line's pack, quantity, price and discount. */
const LineSheet = ({ line, onClose }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const { business } = useShop();
    const { cart, edit } = useTill();
    const levelId = useCartState(state => levelOf(business, state.head.customer));
    const taxing = useCartState(state => state.head.taxing);
    const product = useLineChecks([line.productId]).products[line.productId];
    const [{ pack, listPrice }, setOffer] = useState(line);
    const lastPaid = useLastPrices()[offerOf({ ...line, pack })];
    const [showsMore, setShowsMore] = useState(false);
    const discount = useDiscount(line.worth ? {} : line);

    const form = useForm({
        guard: false,
        initial: {
            qty: countOf(line),
            unitPrice: line.unitPrice,
            discount: discount.initial,
            worth: line.worth ?? null,
        },
        types: { qty: "quantity", unitPrice: "amount", worth: "amount", discount: discount.type },
        onSubmit: async ({ qty, unitPrice, worth, ...typed }, andAnother) => {
            insist(qty !== null || worth !== null, "required", {}, "qty");
            insist(unitPrice !== null, "required", {}, "unitPrice");
            const amount = {
                qty: amountOf(qty, sizeOf({ pack })),
                ...discount.read(typed.discount),
            };
            await cart.change(line.key, {
                pack,
                listPrice,
                unitPrice,
                worth,
                ...(!worth && amount),
            });
            if (!andAnother) return onClose();
            const price = listPrice === 0 && { unitPrice };
            return edit((await cart.add(product, { pack, apart: true, ...price })).key);
        },
    });
    const entry = name => ({ ...form.field(name), onSubmitEditing: () => form.submit() });
    const { unitPrice, worth } = form.values;
    const byAmount =
        worth > 0 && unitPrice > 0 && quantityWorth({ ...line, worth, unitPrice, pack }, taxing);

    const choosePack = chosen => {
        const price = priceOf(product, chosen, levelId);
        setOffer({ pack: chosen ? packCopy(chosen) : undefined, listPrice: price });
        form.set({ unitPrice: price || null });
    };
    const typeQuantity = text => {
        form.set({ worth: null });
        form.field("qty").onChange(text);
    };

    return (
        <Sheet
            title={line.name}
            onClose={onClose}
            footer={<LineButtons line={line} onDone={form.submit} onClose={onClose} />}
        >
            <PackChips product={product} value={pack} onChange={choosePack} />
            <Row wrap align="flex-start">
                <QuantityField
                    grow
                    autoFocus
                    label={t("line.quantity")}
                    unit={pack?.name ?? line.unit}
                    {...entry("qty")}
                    {...(byAmount && {
                        value: format.quantityText(countOf({ qty: byAmount, pack })),
                    })}
                    onChange={typeQuantity}
                />
                <AmountField
                    grow
                    label={t("line.price")}
                    hint={
                        listPrice > 0 && unitPrice !== listPrice
                            ? t("line.usual", { price: format.money(listPrice) })
                            : undefined
                    }
                    {...entry("unitPrice")}
                />
            </Row>
            {lastPaid && (
                <Button
                    small
                    kind="tint"
                    icon="history"
                    title={t("line.useLast", {
                        price: format.money(lastPaid.unitPrice),
                        date: format.date(lastPaid.date),
                    })}
                    onPress={() => form.set({ unitPrice: lastPaid.unitPrice })}
                />
            )}
            {(showsMore || line.worth > 0 || MEASURED.test(line.unit)) && (
                <AmountField
                    label={t("line.worth")}
                    hint={t("line.worthHint")}
                    {...entry("worth")}
                />
            )}
            {!worth && discount.draw({ label: t("discount"), ...entry("discount") })}
            {showsMore ? (
                <Button
                    small
                    kind="tint"
                    icon="plus"
                    title={t("line.another")}
                    disabled={!product}
                    onPress={() => form.submit(true)}
                />
            ) : (
                <Button
                    small
                    kind="text"
                    icon="chevron-down"
                    title={t("extras.title")}
                    onPress={() => setShowsMore(true)}
                />
            )}
        </Sheet>
    );
};

export default LineSheet;
