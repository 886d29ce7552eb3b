import { useTranslation } from "react-i18next";
import { Button, Row, showFailure } from "../../../Components";
import { useCart } from "../useTill";

/** The foot of a sheet that edits a cart's line. */
const LineButtons = ({ line, onDone, onClose }) => {
    const { t } = useTranslation();
    const cart = useCart();
    const remove = () => {
        onClose();
        cart.remove(line.key).catch(showFailure);
    };
    return (
        <Row>
            <Button grow kind="tint" hue="red" title={t("remove")} onPress={remove} />
            <Button grow={2} title={t("done")} onPress={onDone} />
        </Row>
    );
};

export default LineButtons;
