import { useTranslation } from "react-i18next";
import { listParkedCarts } from "../../../Api/selling/carts";
import { Loaded, Sheet, Text, TransactionCard } from "../../../Components";
import { useAction, useFormat, useShopQuery } from "../../../Hooks";
import { useCart, useCartState } from "../useTill";

const NAMES_SHOWN = 3;

const ParkedSheet = ({ onClose }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const cart = useCart();
    const inHand = useCartState(state => state.head.id);
    const query = useShopQuery(listParkedCarts, { locationId: cart.locationId, inHand });
    const resume = useAction(async id => {
        await cart.resume(id);
        onClose();
    });
    return (
        <Sheet title={t("parked.title")} onClose={onClose}>
            <Text tone="muted">{t("parked.hint")}</Text>
            <Loaded query={query}>
                {parked =>
                    parked.map(
                        ({ id, customerName, names, total, parkedAt, leftBy, correcting }) => (
                            <TransactionCard
                                key={id}
                                icon="cart-outline"
                                title={customerName ?? t("walkIn")}
                                subtitle={names.slice(0, NAMES_SHOWN).join(", ")}
                                value={format.money(total)}
                                pills={[
                                    { hue: "grey", text: t("lineCount", { count: names.length }) },
                                    parkedAt && { hue: "grey", text: format.ago(parkedAt) },
                                    leftBy && {
                                        hue: "indigo",
                                        icon: "account-outline",
                                        text: t("parked.leftBy", { name: leftBy }),
                                    },
                                    correcting && {
                                        hue: "orange",
                                        text: t("correcting.pill", { number: correcting.number }),
                                    },
                                ]}
                                onPress={() => resume.run(id)}
                            />
                        ),
                    )
                }
            </Loaded>
        </Sheet>
    );
};

export default ParkedSheet;
