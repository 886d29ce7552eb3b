import { useQuery } from "@tanstack/react-query";
import { LoadedPage } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useLocation, useShop } from "../../../Hooks";
import { cartAt } from "../../../stores/cart";
import Till from "./Till";

const t = wordsIn("selling");

const Sell = () => {
    const shop = useShop();
    const location = useLocation();
    const query = useQuery({
        queryKey: ["cart", location.id, shop.personId],
        queryFn: () => cartAt(shop, location.id),
        structuralSharing: false,
    });

    return (
        <LoadedPage title={t("title")} query={query}>
            {cart => <Till key={location.id} cart={cart} />}
        </LoadedPage>
    );
};

export default Sell;
