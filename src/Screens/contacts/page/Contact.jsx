import { useTranslation } from "react-i18next";
import { listMergedIn } from "../../../Api/contacts/duplicates";
import { listHistory } from "../../../Api/contacts/history";
import { getStanding, listLatestLines } from "../../../Api/contacts/ledger";
import { Button, Card, Loaded, Notice, Page } from "../../../Components";
import { useShop, useShopQuery } from "../../../Hooks";
import { mayPay } from "../describeContact";
import AgeingBar from "../list/AgeingBar";
import ContactActions from "./ContactActions";
import Details from "./Details";
import Latest from "./Latest";
import Profile from "./Profile";
import { useRareActions } from "./useRareActions";

const LATEST = 5;

const loadPage = async (shop, id) => {
    const account = await getStanding(shop, id);
    const lines = shop.historyReady ? await listLatestLines(shop, id, LATEST) : [];
    // Someone who always pays at once has no entries, and their purchases are shown instead.
    const history =
        lines.length === 0 && (await listHistory(shop, { contactId: id, limit: LATEST }));
    return {
        account,
        lines,
        purchases: history.items ?? [],
        merged: await listMergedIn(shop, account.id),
    };
};

const Contact = ({ navigation, route }) => {
    const { id } = route.params;
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const query = useShopQuery(loadPage, id);
    const kind = query.data?.account.kind;
    const pay = () => navigation.navigate("Payment", { contactId: id });
    return (
        <Page
            title={kind ? t(`${kind}.one`) : t("loading")}
            more={useRareActions(query.data?.account)}
            footer={
                kind &&
                mayPay(shop, kind) && (
                    <Button icon="cash" title={t("payment.title")} onPress={pay} />
                )
            }
        >
            <Loaded query={query}>
                {({ account, merged, ...latest }) => (
                    <>
                        <Notice hue="orange" text={account.archived && t("page.archived")} />
                        <Profile account={account} />
                        <ContactActions account={account} />
                        <Latest account={account} {...latest} />
                        {shop.historyReady && account.overdue > 0 && (
                            <Card title={t("ageing.title")}>
                                <AgeingBar ageing={account.ageing} />
                            </Card>
                        )}
                        <Details account={account} merged={merged} />
                    </>
                )}
            </Loaded>
        </Page>
    );
};

export default Contact;
