import { useRef } from "react";
import { StyleSheet } from "react-native";
import { IconButton, Row, showFailure, Text, Touchable } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { colors, radii, space, strokes } from "../../../Config/theme";
import { useFormat } from "../../../Hooks";
import { ONE } from "../../../Rules/arithmetic";
import { countOf } from "../../../Rules/selling/cart";
import { useTill } from "../useTill";
import { isSecondTouch } from "./doubleTap";
import { lineTitle } from "./lineTitle";

const t = wordsIn("selling");

/** One fewer, the quantity, and one more. With no `line` yet there is only the plus, for `onFirst`. */
const Stepper = ({ line, onFirst }) => {
    const format = useFormat();
    const till = useTill();
    const isSecond = useRef(false);
    const step = count => () => till.cart.step(line.key, count).catch(showFailure);
    // These buttons appear over the product, so a quick second tap on it still means one more.
    const unlessJustShown = press => ({
        onPressIn: event => {
            isSecond.current = isSecondTouch(event);
        },
        onPress: () => (isSecond.current ? step(1) : press)(),
    });
    const name = line && lineTitle(line);
    const qty = line && format.quantity(countOf(line));
    return (
        <Row gap="xxs">
            {line && (
                <>
                    <IconButton
                        tinted
                        tone="red"
                        icon={countOf(line) > ONE ? "minus" : "trash-can-outline"}
                        label={t("line.fewer", { name })}
                        repeats={countOf(line) > ONE}
                        {...unlessJustShown(step(-1))}
                    />
                    <Touchable
                        label={t("line.quantityOf", { name, qty })}
                        {...unlessJustShown(() => till.edit(line.key))}
                        style={styles.box}
                    >
                        <Text variant="name">{qty}</Text>
                    </Touchable>
                </>
            )}
            {/* Until there is a line, the plus only repeats the button beside it. */}
            <IconButton
                tinted
                tone="green"
                icon="plus"
                repeats
                label={line && t("line.more", { name })}
                aria-hidden={!line}
                tabIndex={line ? 0 : -1}
                onPress={line ? step(1) : onFirst}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    box: {
        paddingHorizontal: space.xs,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.sm,
        borderWidth: strokes.thin,
        borderColor: colors.fieldBorder,
        backgroundColor: colors.surface,
    },
});

export default Stepper;
