import { useState } from "react";
import { useTranslation } from "react-i18next";
import { searchProducts } from "../../Api/products/products";
import { Button, Page, PagedList, SearchBox } from "../../Components";
import { useLocation, useLocationName, usePagedQuery, useShop } from "../../Hooks";
import CategoryChips, { ALL } from "./CategoryChips";
import ProductCard from "./ProductCard";
import { useEmptyCatalogue } from "./useEmptyCatalogue";

const ARCHIVED = "archived";

const Products = ({ navigation }) => {
    const { t } = useTranslation("products");
    const mayEdit = useShop().can("manageProducts");
    const locationId = useLocation()?.id;
    const [text, setText] = useState("");
    const [shelf, setShelf] = useState(ALL);
    const archived = shelf === ARCHIVED;
    const query = usePagedQuery(searchProducts, {
        query: text,
        locationId,
        archived,
        categoryId: archived || shelf === ALL ? null : shelf,
    });
    const noProducts = { ...useEmptyCatalogue(), action: null };

    return (
        <Page
            title={t("title")}
            subtitle={useLocationName(locationId)}
            scroll={false}
            actions={[
                mayEdit && {
                    icon: "shape-outline",
                    label: t("categories.title"),
                    onPress: () => navigation.navigate("Categories"),
                },
            ]}
            top={
                <>
                    <SearchBox label={t("searchLabel")} value={text} onChange={setText} />
                    <CategoryChips
                        value={shelf}
                        onChange={setShelf}
                        extra={mayEdit ? [{ value: ARCHIVED, label: t("archived") }] : []}
                    />
                </>
            }
            footer={
                mayEdit && (
                    <Button
                        icon="plus"
                        title={t("addProduct")}
                        onPress={() => navigation.navigate("ProductEdit")}
                    />
                )
            }
        >
            <PagedList
                query={query}
                empty={
                    !text &&
                    (shelf === ALL
                        ? noProducts
                        : {
                              icon: "tag-outline",
                              title: t("noneHere.title"),
                              hint: t("noneHere.hint"),
                          })
                }
                renderItem={product => (
                    <ProductCard
                        product={product}
                        onPress={
                            mayEdit
                                ? () => navigation.navigate("ProductEdit", { id: product.id })
                                : undefined
                        }
                    />
                )}
            />
        </Page>
    );
};

export default Products;
