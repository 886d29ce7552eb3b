import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Page, Text, toast } from "../../Components";
import { useShop } from "../../Hooks";
import { Refusal } from "../../Rules/Refusal";
import PinPad from "./PinPad";

/** The member chooses the PIN that gives their rights back on this device. */
const OwnPin = ({ navigation, route }) => {
    const { t } = useTranslation("counter");
    const { counter } = useShop();
    const [first, setFirst] = useState(null);
    const enter = async pin => {
        if (!first) return setFirst(pin);
        if (pin !== first) {
            setFirst(null);
            throw new Refusal("pinsDiffer");
        }
        await counter.setPin(pin);
        if (route.params?.thenLock) return counter.lock();
        toast(t("saved"));
        return navigation.goBack();
    };
    return (
        <Page form title={t("ownPin.title")}>
            <Text role="status" variant="heading" align="center">
                {t(first ? "ownPin.again" : "ownPin.choose")}
            </Text>
            <Text tone="muted" align="center">
                {t("ownPin.why")}
            </Text>
            <PinPad onEnter={enter} />
        </Page>
    );
};

export default OwnPin;
