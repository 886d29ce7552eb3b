import { useTranslation } from "react-i18next";
import { getContact, getOpening } from "../../Api/contacts";
import { Loaded, Page } from "../../Components";
import { useShopQuery } from "../../Hooks";
import ContactForm from "./ContactForm";

const loadForm = async (shop, id) => {
    const contact = await getContact(shop, id);
    return contact && { contact, opening: await getOpening(shop, id) };
};

const ContactEdit = ({ route }) => {
    const { id, kind } = route.params;
    const { t } = useTranslation("contacts");
    const query = useShopQuery(id && loadForm, id);
    if (!id) return <ContactForm contact={{ kind }} />;
    if (query.data) return <ContactForm {...query.data} />;
    return (
        <Page title={t("edit")}>
            <Loaded query={query} />
        </Page>
    );
};

export default ContactEdit;
