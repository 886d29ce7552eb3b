import { useForm, useLocation, useShop } from "../../Hooks";
import { insist } from "../../Rules/Refusal";

/** A form for an expense or a payment. Its `moneyFields` go to MoneyFields. */
export const useMoneyForm = ({ initial, required = [], preferredLocationId, guard, onSubmit }) => {
    const shop = useShop();
    const location = useLocation(preferredLocationId);
    const form = useForm({
        initial: {
            amount: null,
            method: "cash",
            date: shop.today(),
            locationId: location.id,
            ...initial,
        },
        types: { amount: "amount" },
        guard,
        onSubmit(values) {
            for (const name of [...required, "amount", "date"])
                insist((values[name] ?? "") !== "", "required", {}, name);
            return onSubmit(values);
        },
    });
    const names = [
        "amount",
        "method",
        "date",
        ...(shop.locations.length > 1 ? ["locationId"] : []),
    ];
    return {
        ...form,
        moneyFields: Object.fromEntries(names.map(name => [name, form.field(name)])),
    };
};
