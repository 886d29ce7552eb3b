import { useTranslation } from "react-i18next";
import { Sheet } from "../../../Components";
import { useCartState } from "../useTill";
import CartLines from "./CartLines";
import CartSummary from "./CartSummary";

const CartSheet = ({ onClose }) => {
    const { t } = useTranslation("selling");
    const count = useCartState(state => state.keys.length);
    return (
        <Sheet
            title={t("cart.title", { count })}
            scroll={false}
            onClose={onClose}
            footer={count > 0 && <CartSummary />}
        >
            <CartLines />
        </Sheet>
    );
};

export default CartSheet;
