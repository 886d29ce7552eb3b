import { StyleSheet } from "react-native";
import { Card, Column, Divider, IconButton, Pill, Row, scaled, Text } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { dotted } from "../../../Config/phrases";
import { sizes } from "../../../Config/theme";
import { useFormat, useShop, useSyncStatus } from "../../../Hooks";
import { balanceOf } from "../describeContact";
import { call, phoneOf, whatsApp } from "./reach";

const t = wordsIn("contacts");

const Profile = ({ account }) => {
    const shop = useShop();
    const format = useFormat();
    const syncedAt = useSyncStatus(status => status.lastSyncedAt);
    const { name, overdue, creditLeft } = account;
    const { words, amount, tone } = balanceOf(shop, format, account);
    const phone = phoneOf(account);
    const summary = dotted(format.phone(phone), account.area);
    const pill = (key, figure, hue) => (
        <Pill hue={hue} text={`${t(key)} ${format.money(Math.abs(figure))}`} />
    );
    return (
        <Card>
            <Row wrap>
                <Column gap="xxs" style={[styles.words, { flexBasis: scaled(sizes.words) }]}>
                    <Text variant="name">{name}</Text>
                    {Boolean(summary) && (
                        <Text variant="caption" tone="muted">
                            {summary}
                        </Text>
                    )}
                </Column>
                {Boolean(phone) && (
                    <IconButton
                        tinted
                        icon="phone"
                        tone="blue"
                        label={t("page.call")}
                        onPress={() => call(phone)}
                    />
                )}
                {phone?.startsWith("+") && (
                    <IconButton
                        tinted
                        icon="whatsapp"
                        tone="green"
                        label={t("page.whatsApp")}
                        onPress={() => whatsApp(phone)}
                    />
                )}
            </Row>
            <Divider />
            <Row spread wrap>
                <Column accessible testID="balance" gap="xxs" style={styles.words}>
                    <Text variant="label" tone={tone}>
                        {words}
                    </Text>
                    <Text variant="display" tone={tone}>
                        {amount}
                    </Text>
                </Column>
                {shop.historyReady && (
                    <Column gap="xs" style={styles.pills}>
                        {overdue > 0 && pill("overdue", overdue, "red")}
                        {creditLeft < 0 && pill("page.overLimit", creditLeft, "red")}
                        {creditLeft !== null &&
                            creditLeft >= 0 &&
                            pill("page.creditLeft", creditLeft, "green")}
                    </Column>
                )}
            </Row>
            <Text variant="caption" tone="muted">
                {syncedAt
                    ? t("page.synced", { when: format.ago(syncedAt) })
                    : t("page.neverSynced")}
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    words: { flexGrow: 1, flexShrink: 1 },
    pills: { flexShrink: 1 },
});

export default Profile;
