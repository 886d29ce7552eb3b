import { useNavigation } from "@react-navigation/native";
import { countForReview } from "../../Api/sync/review";
import { Notice } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useShopQuery } from "../../Hooks";

const t = wordsIn("sync");

/** Draws nothing, except for an owner with items to review. */
const ReviewNotice = () => {
    const navigation = useNavigation();
    const { data: count } = useShopQuery(countForReview);
    if (!count) return null;
    return (
        <Notice
            hue="orange"
            text={t("review.notice", { count })}
            action={{ title: t("review.title"), onPress: () => navigation.navigate("Review") }}
        />
    );
};

export default ReviewNotice;
