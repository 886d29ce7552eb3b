import { useTranslation } from "react-i18next";
import { Chips } from "../../Components";
import { PAPER_SIZES } from "../../Paper/styles";
import { usePrinter } from "../../Printing/receiptPrinter";
import { usePaperChoice, usePaperSize } from "./usePaper";

const PaperSize = () => {
    const { t } = useTranslation("paper");
    const { printer, width } = usePrinter();
    const option = value => ({ value, label: t(`sizes.${value}`) });
    return (
        <Chips
            wrap
            label={t("size")}
            options={
                printer
                    ? [{ value: width, label: t("printer.title") }, option("a4")]
                    : Object.keys(PAPER_SIZES).map(option)
            }
            value={usePaperSize()}
            onChange={size => usePaperChoice.setState({ size })}
        />
    );
};

export default PaperSize;
