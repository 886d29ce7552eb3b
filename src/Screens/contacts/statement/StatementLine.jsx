import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Card, ListRow } from "../../../Components";
import { useFormat } from "../../../Hooks";

const SCREENS = {
    sale: "Receipt",
    return: "Receipt",
    delivery: "Delivery",
    supplierReturn: "Delivery",
    payment: "PaymentReceipt",
    writeOff: "PaymentReceipt",
};

const StatementLine = ({ line, name, party }) => {
    const { navigate } = useNavigation();
    const format = useFormat();
    const screen = line.hidden ? undefined : SCREENS[line.kind];
    const isBill = line.amount > 0;
    return (
        <Card
            stripe={isBill ? "orange" : "green"}
            onPress={screen && (() => navigate(screen, { id: line.id }))}
        >
            <ListRow
                title={name}
                subtitle={format.date(line.date)}
                value={`${isBill ? "+" : "−"}${format.money(Math.abs(line.amount))}`}
                valueTone={isBill ? "text" : "green"}
                valueCaption={format.balance(line.balance, party).text}
                chevron={Boolean(screen)}
            />
        </Card>
    );
};

export default memo(StatementLine);
