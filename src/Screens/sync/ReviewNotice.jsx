import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { countForReview } from "../../Api/sync/review";
import { Notice } from "../../Components";
import { useShopQuery } from "../../Hooks";

/** Draws nothing, except for an owner with items to review. */
const ReviewNotice = () => {
    const { t } = useTranslation("sync");
    const navigation = useNavigation();
    const { data: count } = useShopQuery(countForReview);
    return (
        <Notice
            hue="orange"
            text={count > 0 && t("review.notice", { count })}
            action={{ title: t("review.title"), onPress: () => navigation.navigate("Review") }}
        />
    );
};

export default ReviewNotice;
