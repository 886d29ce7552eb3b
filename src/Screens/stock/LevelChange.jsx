import { useTranslation } from "react-i18next";
import { LabelValue } from "../../Components";
import { useFormat, useShop } from "../../Hooks";

/** What a product's level would become if it changed `by` so much. */
const LevelChange = ({ label, product, by }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const { historyReady } = useShop();
    if (!product || !by || !historyReady) return null;
    const after = product.qty + by;
    return (
        <LabelValue
            label={label ?? product.name}
            tone={after < 0 ? "red" : undefined}
            value={t("change", {
                before: format.quantity(product.qty),
                after: format.quantity(after, product.unit),
            })}
        />
    );
};

export default LevelChange;
