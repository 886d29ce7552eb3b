import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { ListRow } from "../../../Components";
import { translate } from "../../../Config/i18n";
import { dotted } from "../../../Config/phrases";
import { useFormat, useShop } from "../../../Hooks";
import { daysBetween } from "../../../Rules/dates";
import { useOpener } from "../../useOpener";
import { describeContact, HUES } from "../describeContact";
import RowCard from "../RowCard";

/** Opens the contact's page, unless given `onPress(contact)`. Lateness is counted to `date`, or today. */
const ContactCard = ({ contact, date, onPress }) => {
    const opener = useOpener(useNavigation().navigate);
    const shop = useShop();
    const row = describeContact(shop, useFormat(), contact);
    const late = contact.oldestDue ? daysBetween(contact.oldestDue, date ?? shop.today()) : 0;
    const facts =
        late > 0
            ? dotted(translate("contacts:daysLate", { count: late }), contact.area)
            : row.subtitle;
    return (
        <RowCard
            stripe={late > 0 ? "red" : HUES[contact.kind]}
            {...(onPress
                ? { onPress: () => onPress(contact) }
                : opener("Contact", { id: contact.id }))}
        >
            <ListRow
                {...row}
                subtitle={dotted(contact.archived && translate("contacts:list.archived"), facts)}
            />
        </RowCard>
    );
};

export default memo(ContactCard);
