import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { Card, Row, Text } from "../../Components";
import { colors, hues, radii, sizes } from "../../Config/theme";
import { useFormat } from "../../Hooks";
import { salesBars } from "./salesBars";

const BAR_SHARE = 0.7;

const SalesChart = ({ days, period }) => {
    const { t } = useTranslation("reports", { keyPrefix: "chart" });
    const format = useFormat();
    const [width, setWidth] = useState(0);
    const { unit, bars } = salesBars(days, period);
    const best = bars.reduce((highest, bar) => (bar.amount > highest.amount ? bar : highest));
    if (bars.length < 2 || best.amount <= 0) return null;
    const slot = width / bars.length;
    const gap = slot * (1 - BAR_SHARE);
    const title = t(`title.${unit}`);
    return (
        <Card title={title}>
            <Text variant="caption" tone="muted">
                {t("best", { when: best.label, amount: format.money(best.amount) })}
            </Text>
            <View
                accessible
                role="img"
                aria-label={title}
                onLayout={event => setWidth(event.nativeEvent.layout.width)}
                style={styles.plot}
            >
                {width > 0 && (
                    <BarChart
                        data={bars.map(bar => ({
                            value: (Math.max(bar.amount, 0) / best.amount) * 100,
                            frontColor: bar === best ? hues.blue.ink : colors.activeBorder,
                        }))}
                        maxValue={100}
                        noOfSections={2}
                        height={sizes.photo}
                        width={width}
                        barWidth={slot - gap}
                        spacing={gap}
                        initialSpacing={gap / 2}
                        endSpacing={0}
                        barBorderTopLeftRadius={radii.xs}
                        barBorderTopRightRadius={radii.xs}
                        hideYAxisText
                        yAxisLabelWidth={0}
                        yAxisThickness={0}
                        xAxisColor={colors.border}
                        xAxisLabelsHeight={0}
                        rulesColor={colors.divider}
                        disablePress
                        disableScroll
                    />
                )}
            </View>
            <Row spread>
                <Text variant="caption" tone="muted">
                    {bars[0].label}
                </Text>
                <Text variant="caption" tone="muted">
                    {bars.at(-1).label}
                </Text>
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({ plot: { minHeight: sizes.photo, overflow: "hidden" } });

export default SalesChart;
