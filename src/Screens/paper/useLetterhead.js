import { wordsIn } from "../../Config/i18n";
import { useFormat, useShop } from "../../Hooks";

const t = wordsIn("paper");

/** Gives a function that puts the business's name and details on a page's content. */
export const useLetterhead = () => {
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
