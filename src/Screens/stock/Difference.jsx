import { useTranslation } from "react-i18next";
import { Pill } from "../../Components";
import { useFormat } from "../../Hooks";

const Difference = ({ counted, expected }) => {
    const { t } = useTranslation("stock");
    const quantity = useFormat().quantity(Math.abs(counted - expected));
    if (counted === expected) return <Pill hue="green" text={t("count.agrees")} />;
    return counted < expected ? (
        <Pill hue="red" text={t("count.short", { quantity })} />
    ) : (
        <Pill hue="blue" text={t("count.over", { quantity })} />
    );
};

export default Difference;
