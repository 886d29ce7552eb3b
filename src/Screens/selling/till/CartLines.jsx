import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Beside, Card, PagedList, Text } from "../../../Components";
import LineControls from "./LineControls";
import LineSheet from "./LineSheet";
import UnitPrice from "./UnitPrice";
import { useCartLine, useCartState } from "./useCart";

const CartLine = ({ productId, onEdit }) => {
    const line = useCartLine(productId);
    if (!line) return null;
    return (
        <Card>
            <Beside align="flex-start" figure={<UnitPrice {...line} />}>
                <Text variant="name">{line.name}</Text>
            </Beside>
            <LineControls line={line} onEdit={onEdit} />
        </Card>
    );
};

const SteadyLine = memo(CartLine);

/** The cart, newest line first, so that what was just scanned is in view. */
const CartLines = () => {
    const { t } = useTranslation("selling");
    const ids = useCartState(state => state.ids);
    const [editing, setEditing] = useState(null);
    return (
        <>
            <PagedList
                items={ids}
                keyOf={String}
                renderItem={id => <SteadyLine productId={id} onEdit={setEditing} />}
                empty={{ icon: "cart-outline", title: t("cart.empty"), hint: t("cart.emptyHint") }}
            />
            {editing && <LineSheet productId={editing} onClose={() => setEditing(null)} />}
        </>
    );
};

export default CartLines;
