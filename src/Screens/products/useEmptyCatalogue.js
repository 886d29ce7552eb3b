import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShop } from "../../Hooks";

/** What a list of products says when the shop has none. */
export const useEmptyCatalogue = () => {
    const { t } = useTranslation("products");
    const { navigate } = useNavigation();
    const mayAdd = useShop().can("manageProducts");
    return {
        icon: "tag-outline",
        hue: "pink",
        title: t("empty.title"),
        hint: t(mayAdd ? "empty.hint" : "empty.hintReadOnly"),
        action: mayAdd ? { title: t("addProduct"), onPress: () => navigate("ProductEdit") } : null,
    };
};
