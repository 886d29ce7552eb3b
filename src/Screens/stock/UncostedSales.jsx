import { useTranslation } from "react-i18next";
import { getUncostedSales } from "../../Api/reports/productReports";
import { Card, ListRow, Loaded, Page, PagedList, Text } from "../../Components";
import { useFormat, useShop, useShopQuery } from "../../Hooks";

const UncostedSales = ({ navigation, route: { params: filter } }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const screen = useShop().can("manageProducts") ? "ProductEdit" : "Product";
    const query = useShopQuery(getUncostedSales, filter);
    const row = ({ id, name, sku, uncosted }) => (
        <Card onPress={id && name && (() => navigation.navigate(screen, { id }))}>
            <ListRow
                title={name ?? t("missing")}
                subtitle={sku}
                value={format.money(uncosted)}
                chevron={Boolean(id && name)}
            />
        </Card>
    );
    const list = ({ rows, amountOnly }) => {
        const bare = {
            name: t("uncosted.amountOnly"),
            sku: t("uncosted.amountOnlyHint"),
            uncosted: amountOnly,
        };
        return (
            <PagedList
                items={amountOnly > 0 ? [...rows, bare] : rows}
                header={rows.length > 0 && <Text tone="muted">{t("uncosted.hint")}</Text>}
                empty={{ icon: "check", hue: "green", title: t("uncosted.none") }}
                renderItem={row}
            />
        );
    };
    return (
        <Page title={t("uncosted.title")} subtitle={format.period(filter)} scroll={false}>
            <Loaded query={query}>{list}</Loaded>
        </Page>
    );
};

export default UncostedSales;
