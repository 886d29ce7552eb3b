import { useTranslation } from "react-i18next";
import { getContact, getOpening } from "../../../Api/contacts/contacts";
import { LoadedPage } from "../../../Components";
import { useShopQuery } from "../../../Hooks";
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
    return (
        <LoadedPage title={t("edit")} query={query}>
            {data => <ContactForm {...data} />}
        </LoadedPage>
    );
};

export default ContactEdit;
