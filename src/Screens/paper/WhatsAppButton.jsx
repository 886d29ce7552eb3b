import { useTranslation } from "react-i18next";
import { getAccount } from "../../Api/contacts/contacts";
import { Button } from "../../Components";
import { useShopQuery } from "../../Hooks";
import { phoneOf, whatsApp } from "../contacts/page/reach";

/** Opens the contact's chat with `text()` ready to send. Without a phone, WhatsApp asks for whom. */
const WhatsAppButton = ({ contactId, text }) => {
    const { t } = useTranslation("paper");
    const { data: contact } = useShopQuery(contactId && getAccount, contactId);
    return (
        <Button
            grow
            small
            kind="tint"
            hue="green"
            icon="whatsapp"
            title={t("whatsApp")}
            label={t("sendWhatsApp")}
            onPress={() => whatsApp(contact && phoneOf(contact), text())}
        />
    );
};

export default WhatsAppButton;
