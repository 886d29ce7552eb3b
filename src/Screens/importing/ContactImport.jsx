import { useTranslation } from "react-i18next";
import { IMPORT_LIMITS } from "../../Api/importing/importing";
import { Button, Card, EmptyState, Page, ProgressBar, toast } from "../../Components";
import { useFormat } from "../../Hooks";
import ImportPreview from "./ImportPreview";
import { useImport } from "./useImport";

const ContactImport = ({ navigation, route }) => {
    const { kind } = route.params;
    const { t } = useTranslation("contacts");
    const format = useFormat();
    const job = useImport(kind, ({ added, stopped }) => {
        toast(t(stopped ? "import.stopped" : "import.added", { rows: format.count(added) }));
        if (navigation.isFocused()) navigation.goBack();
    });
    const { file, preview, progress } = job;
    const frame = { title: t(`${kind}.import`), subtitle: file?.name };

    if (progress) {
        const label = job.running
            ? t("import.progress", {
                  done: format.count(progress.done ?? 0),
                  total: format.count(preview.counts.new),
              })
            : t("import.reading");
        return (
            <Page
                {...frame}
                footer={
                    job.running && (
                        <Button kind="outline" title={t("import.stop")} onPress={job.stop} />
                    )
                }
            >
                <Card title={label}>
                    <ProgressBar label={label} value={progress.share} />
                </Card>
            </Page>
        );
    }
    if (!preview) {
        return (
            <Page
                {...frame}
                footer={
                    <Button
                        icon="file-import-outline"
                        title={t("import.choose")}
                        onPress={job.choose}
                    />
                }
            >
                <EmptyState
                    icon="book-open-page-variant-outline"
                    title={t("import.intro")}
                    hint={t("import.introHint", { rows: format.count(IMPORT_LIMITS.rows) })}
                />
            </Page>
        );
    }
    return (
        <Page
            {...frame}
            scroll={false}
            actions={[
                { icon: "file-replace-outline", label: t("import.another"), onPress: job.choose },
            ]}
            footer={
                <Button
                    title={t("import.run", { rows: format.count(preview.counts.new) })}
                    disabled={Boolean(preview.blocker) || preview.counts.new === 0}
                    onPress={job.run}
                />
            }
        >
            <ImportPreview preview={preview} onRevise={job.revise} />
        </Page>
    );
};

export default ContactImport;
