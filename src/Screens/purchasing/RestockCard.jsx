import { useTranslation } from "react-i18next";
import { RESTOCK_ORDER_LINES } from "../../Api/purchasing/restock";
import { Button, Card, ListRow, Text } from "../../Components";
import { lineQuantity } from "../../Config/packText";
import { useFormat } from "../../Hooks";
import { RESTOCK_DAYS } from "../../Rules/stock/stock";

const SHOWN = 8;

const RestockCard = ({ supplier, products, busy, onOrder }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const { quantity } = format;
    const title = supplier?.name ?? t("restock.noSupplier");
    const why = ({ qty, sold, onOrder: waiting }) =>
        t(waiting > 0 ? "restock.whyWaiting" : "restock.why", {
            left: quantity(qty),
            sold: quantity(sold),
            waiting: quantity(waiting),
            days: RESTOCK_DAYS,
        });
    return (
        <Card role="group" aria-label={title} title={title} stripe={supplier ? "teal" : "grey"}>
            {products.slice(0, SHOWN).map(product => (
                <ListRow
                    key={product.id}
                    title={product.name}
                    subtitle={why(product)}
                    value={lineQuantity(format, { ...product, qty: product.suggested })}
                    valueTone="blue"
                    valueCaption={t("restock.toOrder")}
                />
            ))}
            {products.length > SHOWN && (
                <Text tone="muted">
                    {t(
                        products.length > RESTOCK_ORDER_LINES
                            ? "restock.moreThanOne"
                            : "restock.more",
                        { count: products.length - SHOWN, limit: RESTOCK_ORDER_LINES },
                    )}
                </Text>
            )}
            <Button
                small
                kind="tint"
                icon="clipboard-plus-outline"
                title={t(supplier ? "restock.draft" : "restock.choose")}
                disabled={busy}
                onPress={onOrder}
            />
        </Card>
    );
};

export default RestockCard;
