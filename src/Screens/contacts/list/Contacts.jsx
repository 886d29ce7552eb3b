import { useState } from "react";
import { hasContacts } from "../../../Api/contacts/contacts";
import { Button, Chips, OptionSheet, Page, Row, SearchBox } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useShop, useShopQuery } from "../../../Hooks";
import { mayAdd } from "../describeContact";
import { firstSortOf } from "../firstReads";
import AreaFilter from "./AreaFilter";
import ContactList from "./ContactList";
import { useRoundActions } from "./useRoundActions";

const t = wordsIn("contacts");

const SORTS = ["name", "balance", "overdue"];

const Contacts = ({ navigation: { navigate }, route }) => {
    const { kind } = route.params;
    const shop = useShop();
    const [query, setQuery] = useState("");
    const [filter, setFilter] = useState(route.params.filter ?? "all");
    const [area, setArea] = useState(null);
    const [chosenSort, setSort] = useState(null);
    const [sorting, setSorting] = useState(false);
    const sort = chosenSort ?? firstSortOf(filter);
    const hasAny = useShopQuery(hasContacts, kind).data ?? true;
    const { sheet, reminders } = useRoundActions(kind, area);

    const filters = {
        all: "all",
        owing: `${kind}.owing`,
        overdue: "overdue",
        inCredit: "list.inCredit",
        archived: "list.archived",
    };
    const edits = shop.can("editContacts");
    const tool = (key, icon, screen, params = { kind }) => ({
        label: t(key),
        icon,
        onPress: () => navigate(screen, params),
    });

    return (
        <Page
            scroll={false}
            title={t(`${kind}.many`)}
            subtitle={area}
            actions={[
                hasAny && { icon: "sort", label: t("list.sort"), onPress: () => setSorting(true) },
            ]}
            more={
                hasAny
                    ? [
                          tool(`${kind}.balances`, "clock-alert-outline", "Ageing", { kind, area }),
                          sheet,
                          reminders,
                          edits &&
                              tool("importing:fromFile", "file-import-outline", "ContactImport"),
                          edits &&
                              tool("merge.find", "account-multiple-check-outline", "Duplicates"),
                      ]
                    : []
            }
            top={
                hasAny && (
                    <>
                        <Row>
                            <SearchBox
                                grow
                                placeholder={t("list.search")}
                                value={query}
                                onChange={setQuery}
                            />
                            <AreaFilter kind={kind} value={area} onChange={setArea} />
                        </Row>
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
                )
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
            <ContactList {...{ kind, query, filter, area, sort, hasAny }} onFilter={setFilter} />
            <OptionSheet
                visible={sorting}
                title={t("list.sort")}
                options={SORTS.map(value => ({ value, label: t(`list.sorts.${value}`) }))}
                value={sort}
                onChange={setSort}
                onClose={() => setSorting(false)}
            />
        </Page>
    );
};

export default Contacts;
