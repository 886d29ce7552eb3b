import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Pills, Row, Text, TintedIcon } from "../../Components";
import { worksAlone } from "../../Config/people";
import { dotted } from "../../Config/phrases";
import { space } from "../../Config/theme";
import { useFormat, useLocationName, useShop } from "../../Hooks";
import { dayOf } from "../../Rules/dates";
import { madeAt, madeBy } from "../../Rules/records/stamp";
import { describe } from "./describe";

const ActivityCard = ({ doc }) => {
    const { t } = useTranslation("activity");
    const navigation = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const location = useLocationName(doc.locationId);
    const { title, details, flags, amount, icon, hue, opens } = describe(doc, { shop, format });
    const [screen, id] = opens ?? [];
    // A screen that this member may not use is not among the routes.
    const canOpen = navigation.getState().routeNames.includes(screen);
    const who = madeBy(doc) === shop.userId ? t("you") : (shop.nameOf(doc) ?? t("someone"));
    const date = doc.kind === "edit" ? doc.rowDate : doc.date;
    const isEarlier = Boolean(date) && date < dayOf(madeAt(doc), shop.business.timeZone);
    const approver = doc.approved && (shop.nameOf({ userId: doc.userId }) ?? t("someone"));
    const pills = [
        isEarlier && { text: t("dated", { date: format.date(date) }), hue: "purple" },
        approver && { text: t("approvedBy", { who: approver }), hue: "green" },
        ...flags.map(text => ({ text, hue: "orange" })),
        doc.unsynced && { text: t("unsynced"), hue: "grey" },
    ];
    return (
        <Card
            style={styles.card}
            onPress={canOpen ? () => navigation.navigate(screen, { id }) : undefined}
        >
            <Row gap="ms" align="flex-start">
                <TintedIcon icon={icon} hue={hue} />
                <Column grow gap="xxs">
                    <Row spread wrap gap="xs">
                        <Text variant="strong" style={styles.title}>
                            {title}
                        </Text>
                        {Boolean(amount) && (
                            <Text figure variant="strong" tone={hue}>
                                {amount}
                            </Text>
                        )}
                    </Row>
                    {details.map((detail, index) => (
                        <Text key={index} variant="caption" lines={3}>
                            {detail}
                        </Text>
                    ))}
                    <Text variant="caption" tone="muted">
                        {dotted(
                            format.dateTime(madeAt(doc)),
                            !worksAlone(shop) && t("by", { who }),
                            location,
                        )}
                    </Text>
                    <Pills pills={pills} />
                </Column>
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingVertical: space.sm, paddingHorizontal: space.ms },
    title: { maxWidth: "100%" },
});

export default ActivityCard;
