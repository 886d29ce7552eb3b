import { useTranslation } from "react-i18next";
import {
    Button,
    Card,
    ChoiceField,
    ListRow,
    Notice,
    Page,
    SwitchField,
    toast,
} from "../../Components";
import { rollRows } from "../../Paper/roll";
import { usePrinter } from "../../Printing/receiptPrinter";
import { useLetterhead } from "../paper/useLetterhead";
import { usePrinterJob } from "./usePrinterJob";

/** No code page has these, so the test page's last line goes as a picture. */
const PICTURE_SAMPLE = { kind: "text", text: "₹ ₦ € العربية தமிழ்", centre: true };

const ChosenPrinter = () => {
    const { t } = useTranslation("paper");
    const settings = usePrinter();
    const headed = useLetterhead();
    const job = usePrinterJob();
    const setting = name => ({
        label: t(`printer.${name}`),
        value: settings[name],
        onChange: value => usePrinter.setState({ [name]: value }),
    });

    const printTest = async () => {
        const title = t("printer.test.title");
        const facts = [{ label: t("printer.width"), value: t(`sizes.${settings.width}`) }];
        const rows = rollRows(headed({ title, facts, footer: t("printer.test.check") }));
        if (await job.run({ name: title, parts: [rows, [PICTURE_SAMPLE]] }))
            toast(t("printer.test.sent"));
    };

    return (
        <Page
            title={t("printer.title")}
            footer={
                <>
                    <Notice hue="red" title={job.failure?.title} text={job.failure?.text} />
                    <Button
                        icon="printer-outline"
                        title={t("printer.test.action")}
                        busy={job.busy}
                        onPress={printTest}
                    />
                </>
            }
        >
            <Card>
                <ListRow
                    icon="printer-pos-outline"
                    title={settings.printer.name ?? t("printer.title")}
                    subtitle={t(`printer.ways.${settings.printer.way}.name`)}
                    right={
                        <Button
                            small
                            kind="text"
                            hue="red"
                            title={t("remove")}
                            onPress={() => usePrinter.setState({ printer: null })}
                        />
                    }
                />
            </Card>
            <Card>
                <ChoiceField
                    {...setting("width")}
                    options={["58", "80"].map(value => ({ value, label: t(`sizes.${value}`) }))}
                />
                <SwitchField {...setting("afterEverySale")} />
                <SwitchField {...setting("hasDrawer")} hint={t("printer.hasDrawerHint")} />
                {settings.hasDrawer && (
                    <Button
                        small
                        kind="tint"
                        icon="cash-register"
                        title={t("printer.openDrawer")}
                        disabled={job.busy}
                        onPress={() => job.run({ drawer: true })}
                    />
                )}
            </Card>
        </Page>
    );
};

export default ChosenPrinter;
