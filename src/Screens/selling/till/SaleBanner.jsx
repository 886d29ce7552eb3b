import { Column, IconButton, Notice, Row, showFailure } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useFormat } from "../../../Hooks";
import { useCart, useCartState } from "../useTill";

const t = wordsIn("selling");

/** Says so while the cart corrects a sale or has an earlier date, and ends that. */
const SaleBanner = () => {
    const format = useFormat();
    const cart = useCart();
    const correcting = useCartState(state => state.head.correcting);
    const date = useCartState(state => state.head.date);
    if (!correcting && !date) return null;
    const end = () =>
        correcting ? cart.clear() : cart.setExtras({ ...cart.store.getState().head, date: null });
    const kind = correcting ? "correcting" : "dated";
    const values = { number: correcting?.number, date: format.date(date) };
    return (
        <Row gap="xxs">
            <Column grow>
                <Notice
                    icon={correcting ? "pencil-outline" : "calendar"}
                    text={t(`${kind}.notice`, values)}
                />
            </Column>
            <IconButton
                icon="close"
                label={t(`${kind}.end`)}
                onPress={() => end().catch(showFailure)}
            />
        </Row>
    );
};

export default SaleBanner;
