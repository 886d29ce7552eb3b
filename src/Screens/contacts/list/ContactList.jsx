import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { searchContacts } from "../../../Api/contacts/contacts";
import { getOwed } from "../../../Api/contacts/ledger";
import { Button, PagedList, Row, Touchable } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { usePagedQuery, useShop, useShopQuery } from "../../../Hooks";
import ContactCard from "./ContactCard";
import OwedHero from "./OwedHero";
import { useRoundActions } from "./useRoundActions";

const t = wordsIn("contacts");

const ContactList = ({ kind, query, filter, area, sort, hasAny, onFilter }) => {
    const { navigate } = useNavigation();
    const mayImport = useShop().can("editContacts");
    // Asked for first, so that the list is not drawn again for them.
    const { data: totals } = useShopQuery(getOwed, kind, { area });
    const contacts = usePagedQuery(searchContacts, { kind, query, filter, area, sort });
    const { sheet, reminders } = useRoundActions(kind, area);
    const offered = [
        area && totals?.owed > 0 && sheet,
        (area || filter === "overdue") && totals?.overdue > 0 && reminders,
    ].filter(Boolean);

    const empty = () => {
        if (hasAny && filter !== "all")
            return { title: t("list.noneFiltered"), hint: t("list.noneFilteredHint") };
        const action = (key, onPress) => ({ title: t(key), kind: "outline", onPress });
        if (totals?.owed > 0)
            return {
                icon: "archive-outline",
                title: t("list.allArchived"),
                action: action("list.showBalances", () => onFilter("owing")),
            };
        return {
            icon: "account-group-outline",
            title: t(`${kind}.none`),
            hint: mayImport && t(`${kind}.noneHint`),
            action:
                mayImport &&
                action("importing:fromFile", () => navigate("ContactImport", { kind })),
        };
    };
    const header = (
        <>
            <Touchable onPress={() => navigate("Ageing", { kind, area })}>
                <OwedHero kind={kind} area={area} totals={totals} />
            </Touchable>
            {offered.length > 0 && (
                <Row wrap>
                    {offered.map(({ label, onPress }) => (
                        <Button
                            key={label}
                            grow
                            small
                            kind="tint"
                            title={label}
                            onPress={onPress}
                        />
                    ))}
                </Row>
            )}
        </>
    );
    return (
        <PagedList
            query={contacts}
            header={hasAny && !query && header}
            empty={!query && empty()}
            renderItem={contact => <ContactCard contact={contact} />}
        />
    );
};

export default memo(ContactList);
