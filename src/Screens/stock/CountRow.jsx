import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Beside, Card, QuantityField, Row, scaled, Text } from "../../Components";
import { errorText } from "../../Config/errorText";
import { sizes } from "../../Config/theme";
import { useFormat } from "../../Hooks";
import Difference from "./Difference";
import { readFigure } from "./readFigure";

const CountRow = ({ product, figure, onType }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const { counted, error } = figure ? readFigure(figure.text, format) : {};
    const expected = figure?.expected ?? product.qty;
    const field = (
        <View style={{ width: scaled(sizes.photo) }}>
            <QuantityField
                key={product.id}
                hideLabel
                label={t("count.of", { name: product.name })}
                placeholder={t("count.counted")}
                value={figure?.text}
                onChange={text => onType(product, text)}
            />
        </View>
    );
    return (
        <Card>
            <Beside figure={field}>
                <Text variant="strong">{product.name}</Text>
                <Row wrap gap="xs">
                    <Text variant="caption" tone="muted">
                        {t("count.system", {
                            quantity: format.quantity(expected, product.unit),
                        })}
                    </Text>
                    {counted !== undefined && <Difference counted={counted} expected={expected} />}
                </Row>
            </Beside>

            {error && (
                <Text role="alert" variant="caption" tone="red">
                    {errorText(error)}
                </Text>
            )}
        </Card>
    );
};

export default CountRow;
