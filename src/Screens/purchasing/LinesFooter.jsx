import { useTranslation } from "react-i18next";
import { Button, LabelValue } from "../../Components";
import { useFormat } from "../../Hooks";

const LinesFooter = ({ form, total, title }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <>
            <LabelValue strong label={t("total")} value={format.money(total)} />
            <Button title={title} busy={form.busy} onPress={form.submit} />
        </>
    );
};

export default LinesFooter;
