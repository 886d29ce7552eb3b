import { useTranslation } from "react-i18next";
import { getTillPeriod } from "../../../Api/counter/closing";
import { LoadedPage } from "../../../Components";
import { useShopQuery } from "../../../Hooks";
import CloseForm from "./CloseForm";

const CloseTill = () => {
    const { t } = useTranslation("counter");
    return (
        <LoadedPage query={useShopQuery(getTillPeriod)} title={t("closing.title")}>
            {period => <CloseForm period={period} />}
        </LoadedPage>
    );
};

export default CloseTill;
