import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Icon, Row, Text, Touchable } from "../../Components";
import { errorText } from "../../Config/errorText";
import { colors, hues, radii, sizes, space, strokes } from "../../Config/theme";
import { useAction } from "../../Hooks";
import { PIN_LENGTH } from "../../Rules/counter/pins";

const ERASE = "erase";
const KEYS = [[..."123"], [..."456"], [..."789"], [null, "0", ERASE]];

/** Calls `onEnter(pin)` at the last digit. What that throws is shown, and the pad starts again. */
const PinPad = ({ onEnter }) => {
    const { t } = useTranslation("counter");
    const typed = useRef("");
    const [count, setCount] = useState(0);
    const [error, setError] = useState(null);
    const { run } = useAction(onEnter, failure => {
        setError(errorText(failure));
        return true;
    });
    const type = text => {
        typed.current = text;
        setCount(text.length);
    };
    const press = async key => {
        if (typed.current.length === PIN_LENGTH) return;
        setError(null);
        type(key === ERASE ? typed.current.slice(0, -1) : typed.current + key);
        if (typed.current.length < PIN_LENGTH) return;
        await run(typed.current);
        type("");
    };
    const drawKey = key =>
        key === null ? (
            <View key="gap" style={styles.key} />
        ) : (
            <Touchable
                key={key}
                repeats
                style={[styles.key, styles.filled]}
                label={key === ERASE ? t("pin.erase") : key}
                onPress={() => press(key)}
            >
                {key === ERASE ? (
                    <Icon name="backspace-outline" />
                ) : (
                    <Text variant="title">{key}</Text>
                )}
            </Touchable>
        );

    return (
        <Column gap="sm" style={styles.pad}>
            <Row
                accessible
                role="img"
                aria-label={t("pin.typed", { typed: count, length: PIN_LENGTH })}
                gap="md"
                style={styles.dots}
            >
                {Array.from({ length: PIN_LENGTH }, (_, n) => (
                    <View key={n} style={[styles.dot, n < count && styles.typed]} />
                ))}
            </Row>
            <Text role="alert" variant="label" tone="red" align="center" style={styles.error}>
                {error}
            </Text>
            {KEYS.map(row => (
                <Row key={row[1]} gap="sm">
                    {row.map(drawKey)}
                </Row>
            ))}
        </Column>
    );
};

const styles = StyleSheet.create({
    pad: { width: "100%", maxWidth: sizes.dialog, alignSelf: "center" },
    dots: { justifyContent: "center", paddingTop: space.sm },
    dot: {
        width: space.md,
        height: space.md,
        borderRadius: radii.pill,
        borderWidth: strokes.thin,
        borderColor: colors.primaryDeep,
    },
    typed: { backgroundColor: colors.primaryDeep },
    // Room for two lines, so that the keys stay where they are when an error appears.
    error: { minHeight: sizes.target },
    key: { flex: 1, minHeight: sizes.header, alignItems: "center", justifyContent: "center" },
    filled: { borderRadius: radii.md, backgroundColor: hues.blue.tint },
});

export default PinPad;
