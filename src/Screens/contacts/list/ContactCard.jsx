import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListRow, Pills } from "../../../Components";
import { useFormat, useShop } from "../../../Hooks";
import { daysBetween } from "../../../Rules/dates";
import { describeContact, HUES } from "../describeContact";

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
            <Pills
                pills={[
                    late > 0 && {
                        hue: "red",
                        icon: "clock-alert-outline",
                        text: t("daysLate", { count: late }),
                    },
                    contact.archived && { text: t("list.archived") },
                ]}
            />
        </Card>
    );
};

export default memo(ContactCard);
