import { getAccount } from "../../Api/contacts/contacts";
import { Button } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useShopQuery } from "../../Hooks";
import { phoneOf, whatsApp } from "../contacts/page/reach";

const t = wordsIn("paper");

/** Opens the contact's chat with `text()` ready to send. Without a phone, WhatsApp asks for whom. */
const WhatsAppButton = ({ contactId, text }) => {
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
