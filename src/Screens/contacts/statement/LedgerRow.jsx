import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../../Components";
import { dotted } from "../../../Config/phrases";
import { useFormat } from "../../../Hooks";
import { entryName, lineDetails, t } from "../../../Paper/entries";

const SCREENS = {
    sale: "Receipt",
    paidDown: "Receipt",
    return: "Receipt",
    delivery: "Delivery",
    supplierReturn: "Delivery",
    payment: "PaymentReceipt",
    writeOff: "PaymentReceipt",
    note: "PaymentReceipt",
};

const UNDONE = {
    sale: "billStatus.voided",
    paidDown: "billStatus.voided",
    opening: "entries.corrected",
};

/** A line of an account, which opens its record. One that was a mistake is greyed, and moves no balance. */
const LedgerRow = ({ line, party }) => {
    const { navigate } = useNavigation();
    const format = useFormat();
    const screen = line.hidden ? undefined : SCREENS[line.kind];
    const amount = format.money(Math.abs(line.amount));
    const figure = line.mistaken
        ? {
              value: amount,
              valueTone: "muted",
              valueCaption: t(UNDONE[line.kind] ?? "entries.mistake"),
          }
        : {
              value: `${line.amount > 0 ? "+" : "−"}${amount}`,
              valueTone: line.amount > 0 ? "text" : "green",
              valueCaption: "balance" in line && format.balance(line.balance, party).text,
          };
    // Money paid at the till stands just above its sale, and its long name has no room for the number.
    const named = line.kind === "paidDown" ? { ...line, number: null } : line;
    return (
        <ListRow
            title={entryName(named, party)}
            subtitle={dotted(format.date(line.date), lineDetails(line, format))}
            {...figure}
            onPress={screen && (() => navigate(screen, { id: line.id }))}
        />
    );
};

export default LedgerRow;
