import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { listTillProducts } from "../../../Api/selling/till";
import { PagedList, scaled } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { sizes, space } from "../../../Config/theme";
import { usePagedQuery, useShop } from "../../../Hooks";
import CartCustomer from "../cart/CartCustomer";
import { useCart } from "../useTill";
import TillProduct from "./TillProduct";

const t = wordsIn("selling");

const BARCODE = /^\d{6,}$/;

const TillProducts = ({ query, categoryId, gridWidth }) => {
    const navigation = useNavigation();
    const mayAdd = useShop().can("manageProducts");
    const { locationId } = useCart();
    const products = usePagedQuery(listTillProducts, { query, categoryId, locationId });
    const columns = Math.max(1, Math.floor((gridWidth - space.xl) / scaled(sizes.headingWords)));
    const bare = !query && !categoryId;
    const bareHint = mayAdd ? "firstProductHint" : "noProductsHint";
    const sought = { [BARCODE.test(query) ? "barcode" : "name"]: query };
    return (
        <PagedList
            key={columns}
            query={products}
            numColumns={columns}
            separator={null}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                query || gridWidth ? null : (
                    <View style={styles.customer}>
                        <CartCustomer withMore />
                    </View>
                )
            }
            renderItem={product => <TillProduct product={product} isTile={gridWidth > 0} />}
            empty={{
                icon: "package-variant",
                title: t(bare ? "noProducts" : "noMatches"),
                hint: t(bare ? bareHint : "noMatchesHint"),
                action: mayAdd && {
                    title: t("addProduct"),
                    onPress: () => navigation.navigate("ProductEdit", { ...sought, addTo: "Sell" }),
                },
            }}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.ms, paddingBottom: space.lg },
    customer: { padding: space.xs },
});

export default memo(TillProducts);
