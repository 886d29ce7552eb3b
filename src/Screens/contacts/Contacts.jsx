import { useState } from "react";
import { useTranslation } from "react-i18next";
import { searchContacts } from "../../Api/contacts";
import { getOwed } from "../../Api/ledger";
import {
    Button,
    Chips,
    OptionSheet,
    Page,
    PagedList,
    SearchBox,
    Touchable,
} from "../../Components";
import { usePagedQuery, useShop, useShopQuery } from "../../Hooks";
import ContactCard from "./ContactCard";
import { mayAdd } from "./describeContact";
import OwedHero from "./OwedHero";

const SORTS = ["name", "balance", "overdue"];
const FIRST_SORT = { owing: "balance", overdue: "overdue" };

const ContactList = ({ kind, firstFilter, navigate }) => {
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const [query, setQuery] = useState("");
    const [filter, setFilter] = useState(firstFilter);
    const [chosenSort, setSort] = useState(null);
    const [sheet, setSheet] = useState(null);
    const sort = chosenSort ?? FIRST_SORT[filter] ?? "name";
    const contacts = usePagedQuery(searchContacts, { kind, query, filter, sort });
    const { data: totals } = useShopQuery(getOwed, kind);

    const edits = shop.can("editContacts");
    const filters = {
        all: "all",
        owing: `${kind}.owing`,
        overdue: "overdue",
        inCredit: "list.inCredit",
        archived: "list.archived",
    };
    const tools = [
        { value: "Ageing", label: t(`${kind}.ageing`), icon: "clock-alert-outline" },
        edits && { value: "ContactImport", label: t("import.title"), icon: "file-import-outline" },
        edits && {
            value: "Duplicates",
            label: t("merge.find"),
            icon: "account-multiple-check-outline",
        },
    ].filter(Boolean);
    const importing = {
        title: t("import.title"),
        kind: "outline",
        onPress: () => navigate("ContactImport", { kind }),
    };
    const empty =
        filter === "all"
            ? {
                  icon: "account-group-outline",
                  title: t(`${kind}.none`),
                  hint: edits ? t(`${kind}.noneHint`) : undefined,
                  action: edits ? importing : undefined,
              }
            : { title: t("list.noneFiltered"), hint: t("list.noneFilteredHint") };
    const close = () => setSheet(null);

    return (
        <Page
            scroll={false}
            title={t(`${kind}.many`)}
            actions={[
                { icon: "sort", label: t("list.sort"), onPress: () => setSheet("sort") },
                { icon: "dots-vertical", label: t("more"), onPress: () => setSheet("more") },
            ]}
            top={
                <>
                    <SearchBox placeholder={t("list.search")} value={query} onChange={setQuery} />
                    <Chips
                        label={t("list.filter")}
                        options={Object.entries(filters).map(([value, key]) => ({
                            value,
                            label: t(key),
                        }))}
                        value={filter}
                        onChange={setFilter}
                    />
                </>
            }
            footer={
                mayAdd(shop, kind) && (
                    <Button
                        icon="account-plus-outline"
                        title={t(`${kind}.add`)}
                        onPress={() => navigate("ContactEdit", { kind })}
                    />
                )
            }
        >
            <PagedList
                query={contacts}
                header={
                    !query && (
                        <Touchable onPress={() => navigate("Ageing", { kind })}>
                            <OwedHero kind={kind} totals={totals} />
                        </Touchable>
                    )
                }
                empty={!query && empty}
                renderItem={contact => <ContactCard contact={contact} />}
            />
            <OptionSheet
                visible={sheet === "sort"}
                title={t("list.sort")}
                options={SORTS.map(value => ({ value, label: t(`list.sorts.${value}`) }))}
                value={sort}
                onChange={setSort}
                onClose={close}
            />
            <OptionSheet
                visible={sheet === "more"}
                title={t("more")}
                options={tools}
                onChange={name => navigate(name, { kind })}
                onClose={close}
            />
        </Page>
    );
};

const Contacts = ({
    navigation,
    route: {
        params: { kind, filter = "all" },
    },
}) => (
    <ContactList
        key={`${kind} ${filter}`}
        kind={kind}
        firstFilter={filter}
        navigate={navigation.navigate}
    />
);

export default Contacts;
