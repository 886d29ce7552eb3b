import { useTranslation } from "react-i18next";
import { EmptyState, Page } from "../../Components";
import { usePrinter } from "../../Printing/receiptPrinter";
import { usePaperChoice } from "../paper/usePaper";
import ChoosePrinter from "./ChoosePrinter";
import ChosenPrinter from "./ChosenPrinter";

const choose = printer => {
    usePrinter.setState({ printer });
    usePaperChoice.setState({ size: usePrinter.getState().width });
};

const Printer = () => {
    const { t } = useTranslation("paper");
    if (usePrinter(state => state.printer)) return <ChosenPrinter />;
    return (
        <Page title={t("printer.title")}>
            <EmptyState
                icon="printer-pos-outline"
                title={t("printer.none")}
                hint={t("printer.noneHint")}
            />
            <ChoosePrinter onChoose={choose} />
        </Page>
    );
};

export default Printer;
