import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { searchContacts } from "../../../Api/contacts/contacts";
import { PagedList, Touchable } from "../../../Components";
import { usePagedQuery, useShop } from "../../../Hooks";
import ContactCard from "./ContactCard";
import OwedHero from "./OwedHero";

const ContactList = ({ kind, query, filter, sort }) => {
    const { t } = useTranslation("contacts");
    const { navigate } = useNavigation();
    const mayImport = useShop().can("editContacts");
    const contacts = usePagedQuery(searchContacts, { kind, query, filter, sort });
    const importing = {
        hint: t(`${kind}.noneHint`),
        action: {
            title: t("import.title"),
            kind: "outline",
            onPress: () => navigate("ContactImport", { kind }),
        },
    };
    const empty =
        filter === "all"
            ? {
                  icon: "account-group-outline",
                  title: t(`${kind}.none`),
                  ...(mayImport && importing),
              }
            : { title: t("list.noneFiltered"), hint: t("list.noneFilteredHint") };
    return (
        <PagedList
            query={contacts}
            header={
                !query && (
                    <Touchable onPress={() => navigate("Ageing", { kind })}>
                        <OwedHero kind={kind} />
                    </Touchable>
                )
            }
            empty={!query && empty}
            renderItem={contact => <ContactCard contact={contact} />}
        />
    );
};

export default memo(ContactList);
