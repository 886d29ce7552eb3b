import { useState } from "react";
import { Button, Notice, OptionSheet, Row } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useAction } from "../../Hooks";

const t = wordsIn("paper");

/** Prints or shares `content()`, which may be a promise, through the caller's `usePaper`. Children join the row. */
const PaperButtons = ({ paper, content, pdf = true, disabled, children }) => {
    const [asking, setAsking] = useState(false);
    const reading = useAction(content);
    const handOver = async (way, options) => {
        const ready = await reading.run();
        if (ready) await way(ready, options);
    };
    const busy = reading.busy || paper.busy;
    const look = { grow: true, small: true, kind: "tint", disabled: disabled || busy };
    const { job: failed, ...trouble } = paper.printerFailure ?? {};
    const retry = () =>
        failed.parts
            ? handOver(paper.toPrinter, { drawer: failed.drawer })
            : paper.toPrinter(undefined, { drawer: failed.drawer });
    const print = paper.asksWhere ? () => setAsking(true) : () => handOver(paper.print);
    const toDialog = { title: t("printElsewhere"), onPress: () => handOver(paper.toDialog) };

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
                        onPress={() => handOver(paper.share)}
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
                    onChange={way => handOver(paper[way])}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default PaperButtons;
