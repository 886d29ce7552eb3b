import { StyleSheet, View } from "react-native";
import { Card, Divider, LabelValue, Text } from "../../Components";
import { space } from "../../Config/theme";
import { rollRows } from "../../Paper/roll";
import { useLetterhead } from "./useLetterhead";

const FACES = {
    shop: { variant: "heading" },
    detail: { variant: "caption", tone: "muted" },
    title: { variant: "strong" },
    mark: { variant: "strong", tone: "red" },
    heading: { variant: "strong" },
    item: { variant: "strong" },
    note: { variant: "caption", tone: "green" },
    footer: { tone: "muted" },
};

const SlipRow = ({ kind, text, value, strong, centre }) => {
    if (kind === "pair") return <LabelValue label={text} value={value} strong={strong} />;
    return kind === "rule" ? (
        <View style={styles.rule}>
            <Divider />
        </View>
    ) : (
        <Text {...FACES[kind]} align={centre ? "center" : undefined}>
            {text}
        </Text>
    );
};

/** A page's `content` on the screen. `ref` is the view that is shared as an image. */
const Slip = ({ content, ref }) => {
    const headed = useLetterhead();
    return (
        <Card ref={ref} collapsable={false} style={styles.slip}>
            {rollRows(headed(content)).map((row, index) => (
                <SlipRow key={index} {...row} />
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    slip: { gap: space.xxs },
    rule: { paddingVertical: space.sm },
});

export default Slip;
