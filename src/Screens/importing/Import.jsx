import { useTranslation } from "react-i18next";
import { IMPORT_LIMITS } from "../../Api/importing/importing";
import { Button, Card, EmptyState, Page, ProgressBar, toast } from "../../Components";
import { useFormat } from "../../Hooks";
import ImportPreview from "./ImportPreview";
import { useImport } from "./useImport";

/** Imports the `kind` of contact that its route names, or else products. */
const Import = ({ navigation, route }) => {
    const kind = route.name === "ProductImport" ? "product" : route.params.kind;
    const { t } = useTranslation("importing");
    const format = useFormat();
    const job = useImport(kind, ({ added, changed, stopped }) => {
        const say = (key, count) => count > 0 && t(key, { rows: format.count(count) });
        const outcome =
            [say("added", added), say("changed", changed)].filter(Boolean).join(", ") ||
            t("unchanged");
        toast(stopped ? t("stopped", { outcome }) : outcome);
        if (navigation.isFocused()) navigation.goBack();
    });
    const { file, preview, progress } = job;
    const frame = { title: t(`title.${kind}`), subtitle: file?.name };

    if (progress) {
        const label = progress.total
            ? t("progress", {
                  done: format.count(progress.done),
                  total: format.count(progress.total),
              })
            : t("reading");
        // Stop stands well away from Import, where the second half of a double tap cannot reach it.
        return (
            <Page {...frame}>
                <Card title={label}>
                    <ProgressBar label={label} value={progress.share} />
                    {job.running && <Button kind="text" title={t("stop")} onPress={job.stop} />}
                </Card>
            </Page>
        );
    }
    if (!preview) {
        const intro = kind === "product" ? "products" : "contacts";
        return (
            <Page
                {...frame}
                footer={
                    <Button
                        icon="file-import-outline"
                        title={t("chooseFile")}
                        onPress={job.choose}
                    />
                }
            >
                <EmptyState
                    icon={
                        kind === "product"
                            ? "tag-multiple-outline"
                            : "book-open-page-variant-outline"
                    }
                    hue={kind === "product" ? "pink" : "indigo"}
                    title={t(`intro.${intro}.title`)}
                    hint={t(`intro.${intro}.hint`, { rows: format.count(IMPORT_LIMITS.rows) })}
                />
            </Page>
        );
    }
    return (
        <Page
            {...frame}
            scroll={false}
            actions={[{ icon: "file-replace-outline", label: t("another"), onPress: job.choose }]}
            footer={
                <Button
                    title={t("run", { rows: format.count(preview.total) })}
                    disabled={Boolean(preview.blocker) || preview.total === 0}
                    onPress={job.run}
                />
            }
        >
            <ImportPreview preview={preview} onRevise={job.revise} />
        </Page>
    );
};

export default Import;
