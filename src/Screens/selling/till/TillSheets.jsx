import { useNavigation } from "@react-navigation/native";
import AmountSheet from "../cart/AmountSheet";
import CartSheet from "../cart/CartSheet";
import LineSheet from "../cart/LineSheet";
import MoreSheet from "../cart/MoreSheet";
import ParkedSheet from "../cart/ParkedSheet";
import PaySheet from "../paying/PaySheet";
import { useTill, useTillView } from "../useTill";
import PriceSheet from "./PriceSheet";

const SHEETS = { cart: CartSheet, parked: ParkedSheet, more: MoreSheet, amount: AmountSheet };

const RECEIPT_FIRST_MS = 100;

const TillSheets = () => {
    const navigation = useNavigation();
    const till = useTill();
    const sheet = useTillView(view => view.sheet);
    const editing = useTillView(view => view.editing);
    const unpriced = useTillView(view => view.unpriced[0]);
    const line = till.cart.store.getState().lines.get(editing);
    const Open = SHEETS[sheet];
    const Editor = line?.productId ? LineSheet : AmountSheet;

    const sold = async sale => {
        till.close();
        // With the sale in hand, its receipt need not wait for a read. A correction's needs both sales.
        const made = sale.corrects ? undefined : sale;
        navigation.navigate("Receipt", { id: sale.id, fresh: true, made });
        await new Promise(resolve => setTimeout(resolve, RECEIPT_FIRST_MS));
        till.reset();
    };

    return (
        <>
            {Open && <Open onClose={till.close} />}
            {sheet === "pay" && <PaySheet onSold={sold} onClose={till.close} />}
            {line && <Editor key={editing} line={line} onClose={() => till.edit(null)} />}
            {unpriced && (
                <PriceSheet
                    key={unpriced.product.id}
                    {...unpriced}
                    onClose={() => till.settle("unpriced")}
                />
            )}
        </>
    );
};

export default TillSheets;
