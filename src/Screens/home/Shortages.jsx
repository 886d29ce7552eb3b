import { useNavigation } from "@react-navigation/native";
import { Notice } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { dotted } from "../../Config/phrases";
import { useFormat, useShop } from "../../Hooks";

const t = wordsIn("home", "shortage");

const LISTED = 3;

const Shortages = ({ closes }) => {
    const { navigate } = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const count = closes.length;
    const line = close =>
        dotted(format.money(-close.difference), shop.nameOf(close), format.date(close.date));
    return (
        <Notice
            hue="orange"
            icon="cash-register"
            title={t("title", { count })}
            text={closes.slice(0, LISTED).map(line).join("\n")}
            iconAction={{
                icon: "chevron-right",
                label: t("see", { count }),
                onPress: () =>
                    count > 1
                        ? navigate("TillCloses")
                        : navigate("TillClose", { id: closes[0].id }),
            }}
        />
    );
};

export default Shortages;
