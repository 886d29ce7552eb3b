import { Notice } from "../../Components";
import { translate } from "../../Config/i18n";
import { useAction, useShop } from "../../Hooks";
import { dismissAlerts, useWaitingAlerts } from "../stock/waitingAlerts";

const WaitingAlerts = () => {
    const shop = useShop();
    const { texts } = useWaitingAlerts();
    const close = useAction(() => dismissAlerts(shop, texts));
    return (
        <Notice
            hue="orange"
            text={texts.join("\n")}
            iconAction={{ icon: "close", label: translate("close"), onPress: close.run }}
        />
    );
};

export default WaitingAlerts;
