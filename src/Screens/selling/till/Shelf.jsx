import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { listShelf } from "../../../Api/selling/till";
import { PagedList } from "../../../Components";
import { useLocation, usePagedQuery, useShop } from "../../../Hooks";
import CartCustomer from "./CartCustomer";
import LineSheet from "./LineSheet";
import ShelfCard from "./ShelfCard";
import { BARCODE } from "../scanning/useSearchBox";

const Shelf = ({ query, categoryId }) => {
    const { t } = useTranslation("selling");
    const navigation = useNavigation();
    const mayAdd = useShop().can("manageProducts");
    const products = usePagedQuery(listShelf, { query, categoryId, locationId: useLocation().id });
    const [editing, setEditing] = useState(null);
    const bare = !query && !categoryId;
    const bareHint = mayAdd ? "firstProductHint" : "noProductsHint";
    const sought = { [BARCODE.test(query) ? "barcode" : "name"]: query.trim() };
    return (
        <>
            <PagedList
                query={products}
                header={!query && <CartCustomer />}
                renderItem={product => <ShelfCard product={product} onEdit={setEditing} />}
                empty={{
                    icon: "package-variant",
                    title: t(bare ? "noProducts" : "noMatches"),
                    hint: t(bare ? bareHint : "noMatchesHint"),
                    action: mayAdd && {
                        title: t("addProduct"),
                        onPress: () =>
                            navigation.navigate("ProductEdit", { ...sought, addTo: "Sell" }),
                    },
                }}
            />
            {editing && <LineSheet productId={editing} onClose={() => setEditing(null)} />}
        </>
    );
};

export default memo(Shelf);
