import { useTranslation } from "react-i18next";
import { listDuplicates } from "../../../Api/contacts/duplicates";
import { Notice, Page, PagedList } from "../../../Components";
import { usePagedQuery } from "../../../Hooks";
import ContactCard from "../list/ContactCard";

const Duplicates = ({ navigation, route }) => {
    const keep = ({ id }) => navigation.navigate("ContactMerge", { id });
    const { t } = useTranslation("contacts", { keyPrefix: "merge" });
    const query = usePagedQuery(listDuplicates, { kind: route.params.kind });
    return (
        <Page scroll={false} title={t("duplicates")}>
            <PagedList
                query={query}
                header={query.items.length > 0 && <Notice text={t("pick")} />}
                empty={{
                    icon: "check-circle-outline",
                    hue: "green",
                    title: t("none"),
                    hint: t("noneHint"),
                }}
                renderItem={contact => <ContactCard contact={contact} onPress={keep} />}
            />
        </Page>
    );
};

export default Duplicates;
