import { useTranslation } from "react-i18next";
import { ChoiceField, TextField } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { methodsShown } from "../../Rules/money/methods";

/** How something was paid. Any `method` but cash takes a `reference`, if the form has that field. */
const MethodFields = ({ method, reference }) => {
    const { t } = useTranslation("money");
    const format = useFormat();
    // An expense keeps a method that is no longer offered.
    const ids = methodsShown(useShop().business, [method.value]);
    if (ids.length < 2) return null;
    return (
        <>
            <ChoiceField
                label={t("method")}
                options={ids.map(value => ({ value, label: format.method(value) }))}
                {...method}
            />
            {reference && method.value !== "cash" && (
                <TextField kind="code" label={t("reference")} {...reference} />
            )}
        </>
    );
};

export default MethodFields;
