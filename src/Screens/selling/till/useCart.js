import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useLocation, useSteadyQuery } from "../../../Hooks";
import { getLineFacts } from "../../../Api/selling/till";
import { figuresOf } from "../../../stores/cart";

export const CartContext = createContext(null);

export const useCart = () => use(CartContext);

export const useCartState = select => useStore(useCart().store, select);

export const useCartLine = productId => useCartState(state => state.lines.get(productId));

export const useCartFigures = () => useCartState(useShallow(figuresOf));

/** Undefined until read. List rows are recycled, so another product's answer is not passed on. */
export const useLineFacts = productId => {
    const customerId = useCartState(state => state.head.customerId);
    const params = { productId, customerId, locationId: useLocation().id };
    const { data } = useSteadyQuery(getLineFacts, params);
    return data?.product?.id === productId ? data : undefined;
};
