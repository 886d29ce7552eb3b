import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, OptionSheet, Row } from "../../Components";

/** Prints or shares `content()` through the caller's `usePaper`. Children join the row. */
const PaperButtons = ({ paper, content, pdf = true, disabled, children }) => {
    const { t } = useTranslation("paper");
    const [asking, setAsking] = useState(false);
    const look = { grow: true, small: true, kind: "tint", disabled: disabled || paper.busy };
    const { job: failed, ...trouble } = paper.printerFailure ?? {};
    const retry = () => paper.toPrinter(failed.parts && content(), { drawer: failed.drawer });
    const print = paper.asksWhere ? () => setAsking(true) : () => paper.print(content());
    const toDialog = { title: t("printElsewhere"), onPress: () => paper.toDialog(content()) };

    return (
        <>
            {failed && (
                <Notice
                    hue="red"
                    {...trouble}
                    action={failed.parts ? toDialog : { title: t("retry"), onPress: retry }}
                />
            )}
            <Row wrap>
                <Button
                    {...look}
                    icon="printer-outline"
                    title={t(failed?.parts ? "retry" : "print")}
                    busy={paper.printerBusy}
                    onPress={failed?.parts ? retry : print}
                />
                {pdf && (
                    <Button
                        {...look}
                        icon="share-variant-outline"
                        title={t("pdf")}
                        label={t("sharePdf")}
                        onPress={() => paper.share(content())}
                    />
                )}
                {children}
            </Row>
            {asking && (
                <OptionSheet
                    title={t("print")}
                    options={[
                        {
                            value: "toPrinter",
                            label: t("printer.title"),
                            icon: "printer-pos-outline",
                        },
                        { value: "toDialog", label: t("sizes.a4"), icon: "printer-outline" },
                    ]}
                    onChange={way => paper[way](content())}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default PaperButtons;
