import { Afterwards, Button, Card, Loaded, Notice, Page } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { usePatience, useShop, useShopQuery } from "../../../Hooks";
import { mayPay } from "../describeContact";
import AgeingBar from "../list/AgeingBar";
import ContactActions from "./ContactActions";
import Details from "./Details";
import Latest from "./Latest";
import Profile from "./Profile";
import { readPage } from "./readPage";
import { useRareActions } from "./useRareActions";

const t = wordsIn("contacts");

const Contact = ({ navigation, route }) => {
    const { id } = route.params;
    const shop = useShop();
    const query = useShopQuery(readPage, id);
    const kind = query.data?.account.kind;
    const pay = () => navigation.navigate("Payment", { contactId: id });
    const rare = useRareActions(query.data?.account);
    if (usePatience(query.isLoading)) return null;
    return (
        <Page
            title={kind ? t(`${kind}.one`) : t("loading")}
            more={rare}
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
                        <Afterwards>
                            {shop.historyReady && account.overdue > 0 && (
                                <Card title={t("ageing.title")}>
                                    <AgeingBar ageing={account.ageing} />
                                </Card>
                            )}
                            <Details account={account} merged={merged} />
                        </Afterwards>
                    </>
                )}
            </Loaded>
        </Page>
    );
};

export default Contact;
