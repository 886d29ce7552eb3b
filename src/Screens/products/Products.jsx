import { useState } from "react";
import { useTranslation } from "react-i18next";
import { productCsv } from "../../Api/products/productCsv";
import { listProducts } from "../../Api/products/products";
import { Button, Page, PagedList, SearchBox } from "../../Components";
import { useAction, useLocation, useLocationName, usePagedQuery, useShop } from "../../Hooks";
import { shareCsv } from "../reports/shareCsv";
import CategoryChips, { ALL } from "./CategoryChips";
import ProductCard from "./ProductCard";
import { useEmptyCatalogue } from "./useEmptyCatalogue";

const ARCHIVED = "archived";

const Products = ({ navigation }) => {
    const { t } = useTranslation("products");
    const shop = useShop();
    const mayEdit = shop.can("manageProducts");
    const locationId = useLocation()?.id;
    const [text, setText] = useState("");
    const [filter, setFilter] = useState(ALL);
    const archived = filter === ARCHIVED;
    const query = usePagedQuery(listProducts, {
        query: text,
        locationId,
        archived,
        categoryId: archived || filter === ALL ? null : filter,
    });
    const openImport = () => navigation.navigate("ProductImport");
    const noProducts = {
        ...useEmptyCatalogue(),
        action: mayEdit && { title: t("importing:fromFile"), kind: "tint", onPress: openImport },
    };
    const saveCsv = useAction(async () =>
        shareCsv({ title: t("title"), to: shop.today(), text: await productCsv(shop, locationId) }),
    );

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
            more={[
                mayEdit && {
                    icon: "file-import-outline",
                    label: t("importing:fromFile"),
                    onPress: openImport,
                },
                shop.can("seeCosts") && {
                    icon: "file-delimited-outline",
                    label: t("saveCsv"),
                    onPress: saveCsv.run,
                },
            ]}
            top={
                <>
                    <SearchBox label={t("searchLabel")} value={text} onChange={setText} />
                    <CategoryChips
                        value={filter}
                        onChange={setFilter}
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
                    (filter === ALL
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
                        onPress={() => navigation.navigate("Product", { id: product.id })}
                    />
                )}
            />
        </Page>
    );
};

export default Products;
