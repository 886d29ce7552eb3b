import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, OptionSheet, Page, SearchBox } from "../../../Components";
import { useShop } from "../../../Hooks";
import ContactList from "./ContactList";
import { mayAdd } from "../describeContact";

const SORTS = ["name", "balance", "overdue"];
const FIRST_SORT = { owing: "balance", overdue: "overdue" };

const Contacts = ({ navigation: { navigate }, route }) => {
    const { kind } = route.params;
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const [query, setQuery] = useState("");
    const [filter, setFilter] = useState(route.params.filter ?? "all");
    const [chosenSort, setSort] = useState(null);
    const [sheet, setSheet] = useState(null);
    const sort = chosenSort ?? FIRST_SORT[filter] ?? "name";

    const edits = shop.can("editContacts");
    const filters = {
        all: "all",
        owing: `${kind}.owing`,
        overdue: "overdue",
        inCredit: "list.inCredit",
        archived: "list.archived",
    };
    const ageing = { value: "Ageing", label: t(`${kind}.ageing`), icon: "clock-alert-outline" };
    const tools = [
        ageing,
        { value: "ContactImport", label: t("import.title"), icon: "file-import-outline" },
        {
            value: "Duplicates",
            label: t("merge.find"),
            icon: "account-multiple-check-outline",
        },
    ];
    const close = () => setSheet(null);

    return (
        <Page
            scroll={false}
            title={t(`${kind}.many`)}
            actions={[
                { icon: "sort", label: t("list.sort"), onPress: () => setSheet("sort") },
                edits
                    ? { icon: "dots-vertical", label: t("more"), onPress: () => setSheet("more") }
                    : {
                          icon: ageing.icon,
                          label: ageing.label,
                          onPress: () => navigate("Ageing", { kind }),
                      },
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
            <ContactList kind={kind} query={query} filter={filter} sort={sort} />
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

export default Contacts;
