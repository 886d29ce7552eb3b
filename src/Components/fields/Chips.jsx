import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, sizes, space, strokes } from "../../Config/theme";
import Icon from "../display/Icon";
import Row from "../layout/Row";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

/** One choice among a few. The row scrolls sideways to the chosen one, unless it may `wrap`. */
const Chips = ({ label, options, value, onChange, wrap }) => {
    const scroller = useRef(null);
    const chosenChip = useRef(null);
    const position = options.findIndex(option => option.value === value);
    const scrolls = !wrap && position > 0;
    useEffect(() => {
        if (!scrolls) return;
        chosenChip.current.measureLayout(scroller.current.getInnerViewRef(), x =>
            scroller.current?.scrollTo({ x: Math.max(x - sizes.emblem, 0) }),
        );
    }, [scrolls, position]);

    const chips = (
        <Row role="radiogroup" aria-label={label} wrap={wrap} style={styles.group}>
            {options.map(option => {
                const chosen = option.value === value;
                const tone = chosen ? "white" : "text";
                return (
                    <Touchable
                        key={String(option.value)}
                        role="radio"
                        label={option.label}
                        aria-checked={chosen}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <Row
                            gap="xs"
                            style={[styles.chip, chosen && styles.chosen]}
                            {...(chosen && scrolls && { ref: chosenChip })}
                        >
                            {option.icon && <Icon name={option.icon} size="sm" tone={tone} />}
                            <Text variant="label" tone={tone} lines={1}>
                                {option.label}
                            </Text>
                        </Row>
                    </Touchable>
                );
            })}
        </Row>
    );
    if (wrap) return chips;
    return (
        <View style={styles.bleed}>
            <ScrollView
                ref={scroller}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.gutter}
            >
                {chips}
            </ScrollView>
        </View>
    );
};

const styles = StyleSheet.create({
    bleed: { marginHorizontal: -space.md },
    gutter: { paddingHorizontal: space.md },
    group: { rowGap: 0 },
    target: { justifyContent: "center", maxWidth: "100%", paddingVertical: space.xxs },
    chip: {
        paddingHorizontal: space.ms,
        paddingVertical: space.sm,
        borderRadius: radii.pill,
        borderWidth: strokes.thin,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    chosen: { backgroundColor: colors.primaryDeep, borderColor: colors.primaryDeep },
});

export default Chips;
