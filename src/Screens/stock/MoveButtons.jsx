import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Row, Text, Touchable } from "../../Components";
import { colors, sizes, space, strokes } from "../../Config/theme";
import { useShop } from "../../Hooks";

const MOVES = [
    { key: "receive", screen: "Receive", icon: "tray-arrow-down", hue: "green" },
    { key: "adjust", screen: "Adjust", icon: "plus-minus-variant", hue: "orange" },
    { key: "transfer", screen: "Transfer", icon: "swap-horizontal", hue: "blue" },
    { key: "convert", screen: "Convert", icon: "package-variant", hue: "purple" },
];

/** The foot of a card: the forms that move a product at the working location. */
const MoveButtons = ({ product: { id, name }, style }) => {
    const { t } = useTranslation("stock");
    const shop = useShop();
    const { navigate } = useNavigation();
    if (!shop.can("manageStock")) return null;
    const hasBranches = shop.allLocations.filter(location => !location.archived).length > 1;
    return (
        <Row wrap style={[styles.moves, style]}>
            {MOVES.filter(move => hasBranches || move.key !== "transfer").map(move => (
                <Touchable
                    key={move.key}
                    label={t(`${move.key}.of`, { name })}
                    onPress={() => navigate(move.screen, { productId: id })}
                    style={styles.move}
                >
                    <Icon name={move.icon} size="sm" tone={move.hue} />
                    <Text variant="tag" tone={move.hue}>
                        {t(`${move.key}.action`)}
                    </Text>
                </Touchable>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    moves: {
        gap: 0,
        borderTopWidth: strokes.thin,
        borderTopColor: colors.divider,
    },
    move: {
        flexGrow: 1,
        flexDirection: "row",
        minHeight: sizes.target,
        alignItems: "center",
        justifyContent: "center",
        gap: space.xs,
        paddingHorizontal: space.xxs,
    },
});

export default MoveButtons;
