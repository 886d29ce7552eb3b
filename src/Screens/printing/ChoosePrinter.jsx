import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, OptionSheet, Text } from "../../Components";
import { findPrinters, printerWays } from "../../Device/printer";
import { useAction } from "../../Hooks";
import { printerTrouble } from "./usePrinterJob";

/** One button for each way in which this device can look for a printer. */
const ChoosePrinter = ({ onChoose }) => {
    const { t } = useTranslation("paper");
    const [found, setFound] = useState([]);
    const [trouble, setTrouble] = useState(null);
    const choose = ({ way, id, name }) => onChoose({ way, id, name });
    const search = useAction(
        async way => {
            setTrouble(null);
            const printers = await findPrinters(way);
            if (printers.length === 0) setTrouble(t(`printer.ways.${way}.none`));
            else if (printers[0].picked) choose(printers[0]);
            else setFound(printers);
        },
        error => {
            setTrouble(printerTrouble(error));
            return true;
        },
    );
    const ways = printerWays();

    return (
        <>
            {ways.length === 0 && <Notice hue="orange" text={t("printer.noWay")} />}
            <Notice hue="red" text={trouble} />
            {ways.flatMap((way, index) => [
                <Button
                    key={way}
                    kind={index === 0 ? "solid" : "outline"}
                    icon={way === "serial" ? "usb" : "bluetooth"}
                    title={t(`printer.ways.${way}.action`)}
                    busy={search.busy}
                    onPress={() => search.run(way)}
                />,
                <Text key={`${way} hint`} variant="caption" tone="muted" align="center">
                    {t(`printer.ways.${way}.hint`)}
                </Text>,
            ])}
            <OptionSheet
                visible={found.length > 0}
                title={t("printer.which")}
                options={found.map(({ id, name }) => ({ value: id, label: name }))}
                onChange={id => choose(found.find(printer => printer.id === id))}
                onClose={() => setFound([])}
            />
        </>
    );
};

export default ChoosePrinter;
