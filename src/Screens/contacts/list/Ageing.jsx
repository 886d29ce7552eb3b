import { useState } from "react";
import { useTranslation } from "react-i18next";
import { searchContacts } from "../../../Api/contacts/contacts";
import { getOwed } from "../../../Api/contacts/ledger";
import { Card, Chips, Page, PagedList } from "../../../Components";
import { usePagedQuery, useShop, useShopQuery } from "../../../Hooks";
import AgeingBar from "./AgeingBar";
import ContactCard from "./ContactCard";
import OwedHero from "./OwedHero";

const Ageing = ({ route }) => {
    const { kind } = route.params;
    const { t } = useTranslation("contacts");
    const { historyReady } = useShop();
    const [sort, setSort] = useState("overdue");
    const contacts = usePagedQuery(searchContacts, { kind, filter: "withBills", sort });
    const { data: totals } = useShopQuery(getOwed, kind);
    const sorts = ["overdue", "balance"].map(value => ({ value, label: t(`list.sorts.${value}`) }));
    return (
        <Page scroll={false} title={t(`${kind}.ageing`)}>
            <PagedList
                query={contacts}
                header={
                    <>
                        <OwedHero kind={kind} />
                        {totals?.owed > 0 && (
                            <>
                                <Card title={t("ageing.title")}>
                                    <AgeingBar ageing={totals.ageing} />
                                </Card>
                                <Chips
                                    label={t("list.sort")}
                                    options={sorts}
                                    value={sort}
                                    onChange={setSort}
                                />
                            </>
                        )}
                    </>
                }
                empty={
                    historyReady
                        ? {
                              icon: "check-circle-outline",
                              hue: "green",
                              title: t(`${kind}.nothingOwed`),
                          }
                        : { icon: "sync", title: t("loading") }
                }
                renderItem={contact => <ContactCard contact={contact} />}
            />
        </Page>
    );
};

export default Ageing;
