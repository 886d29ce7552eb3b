import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { listCloses } from "../../../Api/counter/closing";
import { DateRange, Page, PagedList, TransactionCard } from "../../../Components";
import { dotted } from "../../../Config/phrases";
import { useDateRange, useFormat, useLocationName, usePagedQuery, useShop } from "../../../Hooks";
import { closeFlags, differenceLook } from "../../../Paper/close";

const CloseCard = ({ close }) => {
    const { t } = useTranslation("counter");
    const { navigate } = useNavigation();
    const format = useFormat();
    return (
        <TransactionCard
            icon={null}
            title={dotted(close.number, useShop().nameOf(close))}
            subtitle={dotted(format.dateTime(close.at), useLocationName(close.locationId))}
            value={format.money(close.counted)}
            valueCaption={t("closed.counted")}
            pills={[
                close.reversed
                    ? { text: t("billStatus.reversed"), hue: "grey" }
                    : differenceLook(format, close.difference),
                ...closeFlags(close).map(text => ({ text, hue: "orange" })),
            ]}
            onPress={() => navigate("TillClose", { id: close.id })}
        />
    );
};

const TillCloses = () => {
    const { t } = useTranslation("counter", { keyPrefix: "closes" });
    const [range, setRange] = useDateRange("all");
    const query = usePagedQuery(listCloses, { from: range.from, to: range.to });
    return (
        <Page
            title={t("title")}
            scroll={false}
            top={<DateRange allowAll value={range} onChange={setRange} />}
        >
            <PagedList
                query={query}
                renderItem={close => <CloseCard close={close} />}
                empty={{ icon: "cash-register", title: t("empty"), hint: t("emptyHint") }}
            />
        </Page>
    );
};

export default TillCloses;
