import { useTranslation } from "react-i18next";
import { getBalances } from "../../../Api/contacts/balances";
import { searchContacts } from "../../../Api/contacts/contacts";
import { getOwed } from "../../../Api/contacts/ledger";
import { Page, PagedList, Text } from "../../../Components";
import { useFormat, usePagedQuery, useShop, useShopQuery } from "../../../Hooks";
import { collectionContent } from "../../../Paper/balances";
import PaperButtons from "../../paper/PaperButtons";
import { usePaper } from "../../paper/usePaper";
import ContactCard from "../list/ContactCard";
import OwedHero from "../list/OwedHero";

const loadSheet = async (shop, area) => {
    const balances = await getBalances(shop, { kind: "customer", area });
    return { ...balances, rows: balances.rows.filter(row => row.balance > 0) };
};

/** Everyone who owes in an area: a sheet to carry on the round, and a list to enter its payments from. */
const CollectionSheet = ({ navigation, route }) => {
    const { area } = route.params ?? {};
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const format = useFormat();
    const paper = usePaper("a4");
    const owing = { kind: "customer", area, filter: "owing" };
    const query = usePagedQuery(shop.historyReady && searchContacts, owing);
    const totals = useShopQuery(shop.historyReady && getOwed, "customer", { area }).data;
    const isEmpty = query.items.length === 0;
    const collect = shop.can("takePayments")
        ? ({ id }) => navigation.navigate("Payment", { contactId: id })
        : undefined;
    return (
        <Page
            scroll={false}
            title={t("round.title")}
            subtitle={area}
            footer={
                <PaperButtons
                    paper={paper}
                    disabled={isEmpty}
                    content={async () => collectionContent(await loadSheet(shop, area), format)}
                />
            }
        >
            <PagedList
                query={query}
                header={
                    <>
                        <OwedHero kind="customer" area={area} totals={totals} />
                        {collect && !isEmpty && (
                            <Text variant="caption" tone="muted">
                                {t("round.hint")}
                            </Text>
                        )}
                    </>
                }
                empty={{
                    icon: "check-circle-outline",
                    hue: "green",
                    title: t("customer.nothingOwed"),
                }}
                renderItem={row => <ContactCard contact={row} onPress={collect} />}
            />
        </Page>
    );
};

export default CollectionSheet;
