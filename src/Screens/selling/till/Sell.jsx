import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { LoadedPage } from "../../../Components";
import { useLocation, useShop } from "../../../Hooks";
import { cartAt } from "../../../stores/cart";
import Till from "./Till";

const Sell = () => {
    const { t } = useTranslation("selling");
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
