import { useTranslation } from "react-i18next";
import { Chips } from "../../Components";
import { PAPER_SIZES } from "../../Paper/styles";
import { usePaperChoice } from "./usePaper";

const PaperSize = () => {
    const { t } = useTranslation("paper");
    return (
        <Chips
            wrap
            label={t("size")}
            options={Object.keys(PAPER_SIZES).map(value => ({ value, label: t(`sizes.${value}`) }))}
            value={usePaperChoice(choice => choice.size)}
            onChange={size => usePaperChoice.setState({ size })}
        />
    );
};

export default PaperSize;
