import { createContext, use } from "react";
import { useStore } from "zustand";
import { getAccount } from "../../Api/contacts/contacts";
import { useShopQuery } from "../../Hooks";

export const TillContext = createContext(null);

export const useTill = () => use(TillContext);

export const useTillView = select => useStore(useTill().view, select);

export const useCart = () => useTill().cart;

export const useCartState = select => useStore(useCart().store, select);

/** The cart's customer, with their balance. */
export const useCartAccount = () => {
    const customerId = useCartState(state => state.head.customerId);
    return useShopQuery(customerId && getAccount, customerId).data;
};
