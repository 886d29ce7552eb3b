import { useTranslation } from "react-i18next";
import { listHistory } from "../../../Api/contacts/history";
import { getStanding } from "../../../Api/contacts/ledger";
import { Button, Loaded, Notice, Page, Row, Text } from "../../../Components";
import { useShop, useShopQuery } from "../../../Hooks";
import ContactActions from "./ContactActions";
import { mayPay } from "../describeContact";
import Details from "./Details";
import HistoryGap from "../history/HistoryGap";
import Profile from "./Profile";
import PurchaseCard from "../history/PurchaseCard";

const LATEST = 3;

const loadPage = async (shop, id) => {
    const [account, history] = await Promise.all([
        getStanding(shop, id),
        listHistory(shop, { contactId: id, limit: LATEST }),
    ]);
    return { account, latest: history.items };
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
            footer={
                kind &&
                mayPay(shop, kind) && (
                    <Button icon="cash" title={t("payment.title")} onPress={pay} />
                )
            }
        >
            <Loaded query={query}>
                {({ account, latest }) => (
                    <>
                        <Notice hue="orange" text={account.archived && t("page.archived")} />
                        <Profile account={account} />
                        <ContactActions account={account} />
                        {latest.length > 0 && (
                            <>
                                <Row spread>
                                    <Text role="heading" aria-level={2} variant="name">
                                        {t("page.latest")}
                                    </Text>
                                    <Button
                                        small
                                        kind="text"
                                        title={t("seeAll")}
                                        onPress={() =>
                                            navigation.navigate("ContactHistory", { id })
                                        }
                                    />
                                </Row>
                                <HistoryGap />
                                {latest.map(doc => (
                                    <PurchaseCard key={doc.id} doc={doc} account={account} />
                                ))}
                            </>
                        )}
                        <Details account={account} />
                    </>
                )}
            </Loaded>
        </Page>
    );
};

export default Contact;
