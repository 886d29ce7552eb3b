import { useTranslation } from "react-i18next";
import { Notice } from "../../Components";
import { useAction, useShop } from "../../Hooks";
import { dismissAlerts, useWaitingAlerts } from "../stock/waitingAlerts";

const WaitingAlerts = () => {
    const { t } = useTranslation();
    const shop = useShop();
    const { texts } = useWaitingAlerts();
    const close = useAction(() => dismissAlerts(shop, texts));
    return (
        <Notice
            hue="orange"
            text={texts.join("\n")}
            iconAction={{ icon: "close", label: t("close"), onPress: close.run }}
        />
    );
};

export default WaitingAlerts;
