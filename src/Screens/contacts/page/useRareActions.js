import { useNavigation } from "@react-navigation/native";
import { saveContact } from "../../../Api/contacts/contacts";
import { confirm } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useAction, useShop } from "../../../Hooks";

const t = wordsIn("contacts");

/** The entries of the menu in a contact's header. */
export const useRareActions = account => {
    const { id, kind, name, archived, balance } = account ?? {};
    const { navigate } = useNavigation();
    const shop = useShop();
    const archiving = useAction(async () => {
        const question = {
            title: t("page.archiveTitle", { name }),
            message: t("page.archiveMessage"),
            confirmLabel: t("page.archive"),
        };
        if (archived || (await confirm(question)))
            await saveContact(shop, { id, archived: !archived });
    });
    if (!account || !shop.can("editContacts")) return [];

    const entry = (key, icon, onPress) => ({ label: t(key), icon, onPress });
    const adjust = type => () => navigate("AdjustBalance", { contactId: id, type });
    return [
        entry("edit", "pencil-outline", () => navigate("ContactEdit", { id, kind })),
        entry("payment.chargeOrCredit", "note-edit-outline", adjust("charge")),
        balance > 0 && entry("payment.writeOff", "eraser", adjust("writeOff")),
        entry("merge.title", "call-merge", () => navigate("ContactMerge", { id })),
        entry(archived ? "page.restore" : "page.archive", "archive-outline", archiving.run),
    ];
};
