import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListRow, Pill, Row } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { daysBetween } from "../../Rules/dates";
import { describeContact, HUES } from "./describeContact";

const ContactCard = ({ contact, opens = "Contact" }) => {
    const { t } = useTranslation("contacts");
    const { navigate } = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const late = contact.oldestDue ? daysBetween(contact.oldestDue, shop.today()) : 0;
    return (
        <Card
            stripe={late > 0 ? "red" : HUES[contact.kind]}
            onPress={() => navigate(opens, { id: contact.id })}
        >
            <ListRow {...describeContact(shop, format, contact)} />
            {Boolean(late > 0 || contact.archived) && (
                <Row wrap gap="xs">
                    {late > 0 && (
                        <Pill
                            hue="red"
                            icon="clock-alert-outline"
                            text={t("daysLate", { count: late })}
                        />
                    )}
                    {Boolean(contact.archived) && <Pill hue="grey" text={t("list.archived")} />}
                </Row>
            )}
        </Card>
    );
};

export default memo(ContactCard);
