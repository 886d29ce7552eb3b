import { useTranslation } from "react-i18next";
import { Button, Row } from "../../Components";

/** Prints or shares `content()` through the caller's `usePaper`. Children join the row. */
const PaperButtons = ({ paper, content, disabled, onPrinted, children }) => {
    const { t } = useTranslation("paper");
    const look = { grow: true, small: true, kind: "tint", disabled: disabled || paper.busy };
    return (
        <Row wrap>
            <Button
                {...look}
                icon="printer-outline"
                title={t("print")}
                onPress={() => paper.print(content()).then(onPrinted)}
            />
            <Button
                {...look}
                icon="share-variant-outline"
                title={t("pdf")}
                label={t("sharePdf")}
                onPress={() => paper.share(content())}
            />
            {children}
        </Row>
    );
};

export default PaperButtons;
