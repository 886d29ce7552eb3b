import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
    Card,
    Column,
    Divider,
    LabelValue,
    Row,
    scaled,
    Text,
    TintedIcon,
} from "../../../Components";
import { dotted } from "../../../Config/phrases";
import { sizes } from "../../../Config/theme";
import { useFormat, useShop, useSyncStatus } from "../../../Hooks";
import AgeingBar from "../list/AgeingBar";
import { balanceOf, HUES } from "../describeContact";

const Profile = ({ account }) => {
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const format = useFormat();
    const syncedAt = useSyncStatus(status => status.lastSyncedAt);
    const { name, kind, overdue, creditLeft, remindedAt } = account;
    const { words, amount, tone } = balanceOf(shop, format, account);
    const summary = dotted(account.person, format.phone(account.phone), account.area);
    return (
        <Card>
            <Row wrap gap="ms">
                <TintedIcon name={name} hue={HUES[kind]} />
                <Column gap="xxs" style={[styles.words, { flexBasis: scaled(sizes.headingWords) }]}>
                    <Text variant="heading">{name}</Text>
                    {Boolean(summary) && <Text tone="muted">{summary}</Text>}
                </Column>
            </Row>
            <Divider />
            <Column accessible testID="balance" gap="xxs">
                <Text variant="label" tone={tone}>
                    {words}
                </Text>
                <Text variant="display" tone={tone}>
                    {amount}
                </Text>
                <Text variant="caption" tone="muted">
                    {syncedAt
                        ? t("page.synced", { when: format.ago(syncedAt) })
                        : t("page.neverSynced")}
                </Text>
            </Column>
            {shop.historyReady && (
                <>
                    {overdue > 0 && (
                        <LabelValue
                            strong
                            tone="red"
                            label={t("overdue")}
                            value={format.money(overdue)}
                        />
                    )}
                    <AgeingBar ageing={account.ageing} />
                    {creditLeft !== null && (
                        <LabelValue
                            label={t(creditLeft < 0 ? "page.overLimit" : "page.creditLeft")}
                            value={format.money(Math.abs(creditLeft))}
                            tone={creditLeft < 0 ? "red" : "green"}
                        />
                    )}
                </>
            )}
            {Boolean(remindedAt) && (
                <LabelValue label={t("page.reminded")} value={format.dateTime(remindedAt)} />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1 } });

export default Profile;
