import { useTranslation } from "react-i18next";
import { getClose, reverseClose } from "../../../Api/counter/closing";
import { askReason, Hero, LoadedPage, Notice, Page } from "../../../Components";
import { useAction, useFormat, useLocationName, useShop, useShopQuery } from "../../../Hooks";
import { closeContent, differenceLook } from "../../../Paper/close";
import PaperButtons from "../../paper/PaperButtons";
import { usePaper } from "../../paper/usePaper";
import SectionCard from "./SectionCard";

const CloseView = ({ close }) => {
    const { t } = useTranslation("counter", { keyPrefix: "closed" });
    const shop = useShop();
    const format = useFormat();
    const paper = usePaper();
    const locationName = useLocationName(close.locationId);
    const content = closeContent(close, { format, shop, locationName });
    const reversing = useAction(async () => {
        const reason = await askReason({
            title: t("reverse"),
            message: t("reverseMessage"),
            confirmLabel: t("reverseConfirm"),
            danger: true,
        });
        if (reason) await reverseClose(shop, { id: close.id, reason });
    });
    const mayReverse = shop.can("refund") && close.isLatest && !close.reversal;

    return (
        <Page
            title={content.name}
            more={[
                mayReverse && {
                    icon: "undo",
                    label: t("reverse"),
                    danger: true,
                    onPress: reversing.run,
                },
            ]}
            footer={<PaperButtons paper={paper} content={() => content} />}
        >
            <Hero
                figures={["expected", "counted"].map(name => ({
                    label: t(name),
                    value: format.money(close[name]),
                }))}
            />
            {close.reversal ? (
                <Notice
                    hue="orange"
                    text={t("reversedBecause", { reason: close.reversal.reason ?? "" })}
                />
            ) : (
                <Notice {...differenceLook(format, close.difference)} />
            )}
            <Notice text={content.footer.join("\n")} />
            {[...content.sections, { pairs: content.facts }].map((section, n) => (
                <SectionCard key={n} {...section} />
            ))}
        </Page>
    );
};

const TillClose = ({ route }) => {
    const { t } = useTranslation("counter");
    return (
        <LoadedPage query={useShopQuery(getClose, route.params.id)} title={t("closed.title")}>
            {close => <CloseView close={close} />}
        </LoadedPage>
    );
};

export default TillClose;
