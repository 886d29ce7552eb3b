import { useTranslation } from "react-i18next";
import { Button, LabelValue } from "../../Components";
import { useFormat } from "../../Hooks";
import { totalSoFar } from "./useLines";

const LinesFooter = ({ form, title }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <>
            <LabelValue
                strong
                label={t("total")}
                value={format.money(totalSoFar(format, form.values.lines))}
            />
            <Button title={title} busy={form.busy} onPress={form.submit} />
        </>
    );
};

export default LinesFooter;
