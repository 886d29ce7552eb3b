import { useTranslation } from "react-i18next";
import { useFormat, useShop } from "../../Hooks";

/** Gives a function that puts the business's name and details on a page's content. */
export const useLetterhead = () => {
    const { t } = useTranslation("paper");
    const { name, address, phone, taxNumber } = useShop().business;
    const format = useFormat();
    return content => ({
        ...content,
        business: {
            name,
            address,
            phone: format.phone(phone),
            taxNumber: taxNumber && t("taxNumber", { number: taxNumber }),
        },
    });
};
