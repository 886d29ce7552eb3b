import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Column, Gradient, Icon, Row, Text, Touchable } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { colors, gradients, radii, space } from "../../Config/theme";
import { useFormat, useLocation, useShop } from "../../Hooks";

const t = wordsIn("home");

const DayHero = ({ day }) => {
    const { navigate } = useNavigation();
    const format = useFormat();
    const shop = useShop();
    const location = useLocation();
    const today = shop.today();
    const amount = day ? format.money(day.sales) : t("waiting");
    const facts = [
        !day && t("loading"),
        day && (day.saleCount > 0 || !day.collected) && t("saleCount", { count: day.saleCount }),
        day?.collected > 0 && t("collected", { amount: format.money(day.collected) }),
        day?.yesterday > 0 && t("yesterday", { amount: format.money(day.yesterday) }),
    ];
    return (
        <Touchable
            onPress={() => navigate("Sales", { from: today, to: today, locationId: location.id })}
        >
            <Gradient colors={gradients.hero} style={styles.hero}>
                <Row spread wrap>
                    <Text variant="label" tone="white">
                        {t(shop.can("seeReports") ? "sales" : "ownSales")}
                    </Text>
                    <Text variant="caption" tone="white">
                        {format.date(today)}
                    </Text>
                </Row>
                <Row>
                    <Column grow>
                        <Text variant="display" tone="white">
                            {amount}
                        </Text>
                    </Column>
                    <Icon name="chevron-right" tone="white" />
                </Row>
                <Row wrap>
                    {facts.filter(Boolean).map(fact => (
                        <Text key={fact} variant="tag" tone="white" style={styles.fact}>
                            {fact}
                        </Text>
                    ))}
                </Row>
            </Gradient>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    hero: { borderRadius: radii.lg, padding: space.md, gap: space.xs },
    fact: {
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radii.pill,
        overflow: "hidden",
        backgroundColor: colors.onBlue,
    },
});

export default DayHero;
