import { memo } from "react";
import { StyleSheet } from "react-native";
import {
    Beside,
    Card,
    Icon,
    IconButton,
    Pills,
    Row,
    showFailure,
    Text,
    Touchable,
} from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { space } from "../../../Config/theme";
import { useFormat } from "../../../Hooks";
import { offerOf } from "../../../Rules/selling/cart";
import { lineNet } from "../../../Rules/selling/pricing";
import { useCartState, useTill } from "../useTill";
import { lineTitle } from "./lineTitle";
import Stepper from "./Stepper";
import { useLineChecks } from "./useLineChecks";

const t = wordsIn("selling");

const isOverridden = ({ listPrice, unitPrice }) => listPrice > 0 && unitPrice !== listPrice;

/** What the cashier should know about a line. */
const LineNotes = ({ line, lastPaid }) => {
    const format = useFormat();
    const { warningsOf } = useLineChecks([line.productId]);
    const off = line.percent ? format.percent(line.percent) : format.money(line.discount);
    const pills = [
        isOverridden(line) && {
            hue: "orange",
            text: t("line.usual", { price: format.money(line.listPrice) }),
        },
        line.discount > 0 && !line.worth && { hue: "green", text: t("line.off", { amount: off }) },
        lastPaid && {
            hue: "grey",
            text: t("line.lastPaid", { price: format.money(lastPaid.unitPrice) }),
        },
        ...warningsOf(line).map(warning => ({
            hue: "red",
            icon: "alert-outline",
            text: t(`warning.${warning}`),
        })),
    ];
    return <Pills pills={pills} />;
};

const CartLine = ({ lineKey, lastPrices }) => {
    const format = useFormat();
    const till = useTill();
    const line = useCartState(state => state.lines.get(lineKey));
    if (!line) return null;
    const name = lineTitle(line);
    const total = format.money(lineNet(line));
    const price = (
        <Text figure variant="strong" tone={isOverridden(line) ? "orange" : "green"}>
            {format.money(line.unitPrice)}
        </Text>
    );
    return (
        <Card style={styles.card}>
            <Beside align="flex-start" figure={line.productId && price}>
                <Text variant="strong">{name}</Text>
            </Beside>
            <Row spread wrap>
                {line.productId ? (
                    <Stepper line={line} />
                ) : (
                    <IconButton
                        tinted
                        tone="red"
                        icon="trash-can-outline"
                        label={t("line.remove", { name })}
                        onPress={() => till.cart.remove(lineKey).catch(showFailure)}
                    />
                )}
                <Touchable
                    label={t("line.edit", { name, total })}
                    onPress={() => till.edit(lineKey)}
                    style={styles.total}
                >
                    <Text variant="amount" tone="blue">
                        {total}
                    </Text>
                    <Icon name="pencil-outline" size="md" tone="blue" />
                </Touchable>
            </Row>
            {line.productId && <LineNotes line={line} lastPaid={lastPrices[offerOf(line)]} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingHorizontal: space.ms, paddingVertical: space.sm, gap: space.xs },
    total: { flexDirection: "row", alignItems: "center", gap: space.xs, marginLeft: "auto" },
});

export default memo(CartLine);
