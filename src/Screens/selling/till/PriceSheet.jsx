import { useTranslation } from "react-i18next";
import { AmountField, Button, Sheet } from "../../../Components";
import { useForm } from "../../../Hooks";
import { insist } from "../../../Rules/Refusal";
import { lineTitle } from "../cart/lineTitle";
import { useCart } from "../useTill";

/** Asks what to charge for a product that has no price. */
const PriceSheet = ({ product, pack, qty, onClose }) => {
    const { t } = useTranslation("selling");
    const cart = useCart();
    const form = useForm({
        guard: false,
        initial: { unitPrice: null },
        types: { unitPrice: "amount" },
        aliases: { qty: "unitPrice" },
        onSubmit: async ({ unitPrice }) => {
            insist(unitPrice !== null, "required", {}, "unitPrice");
            await cart.add(product, { pack, qty, unitPrice });
            onClose();
        },
    });
    return (
        <Sheet
            title={lineTitle({ name: product.name, pack })}
            onClose={onClose}
            footer={<Button title={t("addToCart")} onPress={form.submit} />}
        >
            <AmountField
                autoFocus
                label={t("line.price")}
                onSubmitEditing={() => form.submit()}
                {...form.field("unitPrice")}
            />
        </Sheet>
    );
};

export default PriceSheet;
