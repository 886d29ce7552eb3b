import { useTranslation } from "react-i18next";
import { Divider, ListRow, Text } from "../../Components";
import { dotted } from "../../Config/phrases";
import { useFormat } from "../../Hooks";
import { sum } from "../../Rules/arithmetic";
import { fieldName } from "./fieldName";

/** A row of a contact list. One that is to be checked also shows the contact that the shop has. */
const ContactRow = ({ row: { line, name, status, contact, known, write }, preview: { kind } }) => {
    const { t } = useTranslation("importing");
    const format = useFormat();
    const side = (title, source, { phone, phone2 } = {}, amount) => {
        const opening = amount === undefined ? null : format.balance(amount, kind);
        return (
            <ListRow
                title={title}
                subtitle={dotted(source, format.phone(phone), format.phone(phone2))}
                value={opening?.amount}
                valueTone={opening?.tone}
                valueCaption={opening?.words}
            />
        );
    };
    const place = t("line", { line });
    const changed = write?.isKnown && [
        ...Object.keys(write.patch),
        ...(write.opening ? ["opening"] : []),
    ];
    return (
        <>
            {side(name || place, name && place, contact, contact?.opening)}
            {status === "check" && known && (
                <>
                    <Divider />
                    {side(
                        known.name,
                        t("inYourBook"),
                        known,
                        known.openings.length > 0 ? sum(known.openings) : undefined,
                    )}
                </>
            )}
            {changed && (
                <Text variant="caption" tone="blue">
                    {t("sets", { fields: changed.map(field => fieldName(kind, field)).join(", ") })}
                </Text>
            )}
        </>
    );
};

export default ContactRow;
