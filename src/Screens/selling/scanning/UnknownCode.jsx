import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Column, IconButton, Notice, Row } from "../../../Components";
import { useShop } from "../../../Hooks";

const UnknownCode = ({ code, onClose }) => {
    const { t } = useTranslation("selling");
    const mayAdd = useShop().can("manageProducts");
    const navigation = useNavigation();
    const add = () => {
        onClose();
        navigation.navigate("ProductEdit", { barcode: code, addTo: "Sell" });
    };
    return (
        <Row gap="xxs" align="flex-start">
            <Column grow>
                <Notice
                    hue="orange"
                    text={t(mayAdd ? "scan.unknown" : "scan.askManager", { code })}
                    action={mayAdd && { title: t("addProduct"), icon: "plus", onPress: add }}
                />
            </Column>
            <IconButton icon="close" label={t("scan.dismiss")} onPress={onClose} />
        </Row>
    );
};

export default UnknownCode;
