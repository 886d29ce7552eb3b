import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../Components";
import { dotted } from "../../../Config/phrases";
import { useFormat, useShop } from "../../../Hooks";
import { daysBetween } from "../../../Rules/dates";
import { describeContact, HUES } from "../describeContact";
import RowCard from "../RowCard";

/** Opens the contact's page, unless given `onPress(contact)`. Lateness is counted to `date`, or today. */
const ContactCard = ({ contact, date, onPress }) => {
    const { t } = useTranslation("contacts");
    const { navigate } = useNavigation();
    const shop = useShop();
    const row = describeContact(shop, useFormat(), contact);
    const late = contact.oldestDue ? daysBetween(contact.oldestDue, date ?? shop.today()) : 0;
    const facts = late > 0 ? dotted(t("daysLate", { count: late }), contact.area) : row.subtitle;
    return (
        <RowCard
            stripe={late > 0 ? "red" : HUES[contact.kind]}
            onPress={() => (onPress ? onPress(contact) : navigate("Contact", { id: contact.id }))}
        >
            <ListRow {...row} subtitle={dotted(contact.archived && t("list.archived"), facts)} />
        </RowCard>
    );
};

export default memo(ContactCard);
