import { useTranslation } from "react-i18next";
import { ListRow } from "../../Components";
import { dotted } from "../../Config/phrases";
import { statusPill } from "../../Config/statusPill";
import { useFormat } from "../../Hooks";
import RowCard from "../contacts/RowCard";

/** A delivery or a return to a supplier, in a list. A bill goes by the supplier's own number, if it has one. */
const DeliveryRow = ({ doc, onPress }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const { number, invoiceNumber, contactId, reversed } = doc;
    const status = reversed
        ? { text: t("delivery.reversed"), hue: "grey" }
        : contactId && statusPill(doc);
    const name = invoiceNumber ? t("delivery.invoice", { number: invoiceNumber }) : number;
    return (
        <RowCard stripe={status?.hue ?? "teal"} onPress={onPress}>
            <ListRow
                title={doc.contactName ?? t("delivery.noSupplier")}
                subtitle={dotted(name, format.date(doc.date))}
                value={format.money(doc.total)}
                valueTone={reversed ? "muted" : undefined}
                valueCaption={status?.text}
            />
        </RowCard>
    );
};

export default DeliveryRow;
