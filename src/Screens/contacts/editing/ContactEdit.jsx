import { useTranslation } from "react-i18next";
import { getContactToEdit } from "../../../Api/contacts/contacts";
import { LoadedPage } from "../../../Components";
import { useShopQuery } from "../../../Hooks";
import ContactForm from "./ContactForm";

const ContactEdit = ({ route }) => {
    const { id, kind } = route.params;
    const { t } = useTranslation("contacts");
    const query = useShopQuery(id && getContactToEdit, id);
    if (!id) return <ContactForm contact={{ kind }} openings={[{}]} />;
    return (
        <LoadedPage title={t("edit")} query={query}>
            {data => <ContactForm {...data} />}
        </LoadedPage>
    );
};

export default ContactEdit;
