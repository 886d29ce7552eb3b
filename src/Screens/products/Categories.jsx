import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listCategories } from "../../Api/products/products";
import { Button, Card, ListRow, Page, PagedList } from "../../Components";
import { useShopQuery } from "../../Hooks";
import CategorySheet from "./CategorySheet";

/** With an `id`, it opens on that category. */
const Categories = ({ route }) => {
    const { t } = useTranslation("products");
    const query = useShopQuery(listCategories);
    const [editing, setEditing] = useState(route.params?.id ? route.params : null);
    const edited = query.data?.find(({ id }) => id === editing?.id);
    return (
        <Page
            title={t("categories.title")}
            scroll={false}
            footer={
                <Button icon="plus" title={t("categories.add")} onPress={() => setEditing({})} />
            }
        >
            <PagedList
                query={query}
                items={query.data ?? []}
                empty={{
                    icon: "shape-outline",
                    title: t("categories.empty"),
                    hint: t("categories.emptyHint"),
                }}
                renderItem={category => (
                    <Card label={category.name} onPress={() => setEditing(category)}>
                        <ListRow icon="shape-outline" chevron hue="pink" title={category.name} />
                    </Card>
                )}
            />
            {editing && (edited || !editing.id) && (
                <CategorySheet
                    category={edited}
                    refusal={editing.refusal}
                    onClose={() => setEditing(null)}
                />
            )}
        </Page>
    );
};

export default Categories;
