import { useRef } from "react";
import { PixelRatio, StyleSheet, Text, View } from "react-native";
import { colors } from "../../Config/theme";
import { pictureOf } from "../../Device/phone/pictureOf";
import { LARGE, LINE_HEIGHT, PICTURE_FONT_DOTS } from "../../Paper/styles";
import { useDrawing } from "../../Printing/drawRows";

/** In the printer's dots, eight to a millimetre. */
const DOTS = { gap: 12, rule: 2, aroundRule: 10 };

/** One of the screen's pixels becomes one dot, so the picture needs no resizing. */
const inPoints = dots => dots / PixelRatio.get();

const DrawnRow = ({ kind, text, value, centre, strong, large }) => {
    if (kind === "rule") {
        const size = { height: inPoints(DOTS.rule), marginVertical: inPoints(DOTS.aroundRule) };
        return <View style={[styles.rule, size]} />;
    }
    const fontSize = inPoints(PICTURE_FONT_DOTS * (large ? LARGE : 1));
    const face = [
        styles.ink,
        strong && styles.strong,
        { fontSize, lineHeight: fontSize * LINE_HEIGHT },
    ];
    return (
        <View style={[styles.row, { columnGap: inPoints(DOTS.gap) }]}>
            <Text allowFontScaling={false} style={[face, centre && styles.centre]}>
                {text}
            </Text>
            {Boolean(value) && (
                <Text allowFontScaling={false} style={[face, styles.value]}>
                    {value}
                </Text>
            )}
        </View>
    );
};

/**
 * Draws, out of sight, the rows that a receipt printer must be sent as a picture. It stands outside the
 * screens, so that a receipt goes on printing when the next sale begins.
 */
const Easel = () => {
    const drawing = useDrawing(state => state.drawing);
    const paper = useRef(null);
    if (!drawing) return null;
    return (
        <View aria-hidden style={styles.outOfSight}>
            <View
                key={drawing.key}
                ref={paper}
                collapsable={false}
                style={[styles.paper, { width: inPoints(drawing.dots) }]}
                onLayout={() => pictureOf(paper).then(drawing.resolve, drawing.reject)}
            >
                {drawing.rows.map((row, index) => (
                    <DrawnRow key={index} {...row} />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    outOfSight: { position: "absolute", right: "100%", bottom: 0, pointerEvents: "none" },
    paper: { backgroundColor: colors.white },
    row: { flexDirection: "row", flexWrap: "wrap" },
    ink: { color: colors.black, flexGrow: 1, maxWidth: "100%", textAlign: "left" },
    strong: { fontWeight: "bold" },
    centre: { textAlign: "center" },
    value: { textAlign: "right" },
    rule: { backgroundColor: colors.black },
});

export default Easel;
