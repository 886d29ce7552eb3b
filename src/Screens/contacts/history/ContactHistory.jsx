import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getAccount } from "../../../Api/contacts/contacts";
import { DateRange, Loaded, Page, SearchBox, Tabs } from "../../../Components";
import { useDateRange, useShopQuery } from "../../../Hooks";
import AccountPayments from "./AccountPayments";
import Habits from "./Habits";
import Purchases from "./Purchases";

const VIEWS = { bought: Purchases, payments: AccountPayments, usual: Habits };

const ContactHistory = ({ route }) => {
    const { t } = useTranslation("contacts");
    const query = useShopQuery(getAccount, route.params.id);
    const [tab, setTab] = useState("bought");
    const [range, setRange] = useDateRange("all");
    const [text, setText] = useState("");
    const show = (next, words = "") => {
        setTab(next);
        setText(words);
    };
    const Shown = VIEWS[tab];
    const labelOf = value =>
        t(value === "bought" ? `${query.data.kind}.bought` : `history.${value}`);
    const top = query.data && (
        <>
            <Tabs
                label={t("history.title")}
                options={Object.keys(VIEWS).map(value => ({ value, label: labelOf(value) }))}
                value={tab}
                onChange={show}
            />
            {tab !== "usual" && (
                <>
                    <SearchBox
                        placeholder={t(
                            tab === "bought"
                                ? `${query.data.kind}.searchHistory`
                                : "history.searchPayments",
                        )}
                        value={text}
                        onChange={setText}
                    />
                    <DateRange allowAll value={range} onChange={setRange} />
                </>
            )}
        </>
    );
    return (
        <Page
            scroll={tab === "usual"}
            title={t("history.title")}
            subtitle={query.data?.name}
            top={top}
        >
            <Loaded query={query}>
                {account => (
                    <Shown
                        account={account}
                        scope={{
                            contactId: account.id,
                            from: range.from,
                            to: range.to,
                            query: text.trim(),
                        }}
                        onProduct={name => show("bought", name)}
                    />
                )}
            </Loaded>
        </Page>
    );
};

export default ContactHistory;
