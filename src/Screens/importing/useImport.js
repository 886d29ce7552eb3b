import { useEffect, useRef, useState } from "react";
import {
    IMPORT_LIMITS,
    previewImport,
    readImportFile,
    runImport,
} from "../../Api/importing/importing";
import { showFailure } from "../../Components";
import { pickFile } from "../../Device/files";
import { useAction, useLocation, useShop } from "../../Hooks";

/** A file, the choices made about it, its preview and the run. `progress` is null while at rest. */
export const useImport = (kind, onEnd) => {
    const shop = useShop();
    const locationId = useLocation()?.id;
    const [draft, setDraft] = useState(null);
    const [preview, setPreview] = useState(null);
    const [progress, setProgress] = useState(null);
    const stopper = useRef(null);
    useEffect(() => () => stopper.current?.abort(), []);
    const rest = () => setProgress(null);

    const choosing = useAction(async () => {
        const picked = await pickFile({ maxBytes: IMPORT_LIMITS.fileBytes });
        if (!picked) return;
        setProgress({ share: 0 });
        const file = await readImportFile(shop, { ...picked, kind });
        setDraft({ file, choices: {} });
    }, rest);

    const running = useAction(async () => {
        stopper.current = new AbortController();
        const onProgress = counts => setProgress({ ...counts, share: counts.done / counts.total });
        onProgress({ done: 0, total: preview.total });
        onEnd(
            await runImport(shop, {
                ...draft,
                locationId,
                onProgress,
                signal: stopper.current.signal,
            }),
        );
    }, rest);

    // The preview also follows the business, so that it knows of an upgrade made meanwhile.
    const { business } = shop;
    useEffect(() => {
        if (!draft || running.busy) return undefined;
        let isLatest = true;
        const ifLatest = work => value => isLatest && work(value);
        const onProgress = ifLatest(share => setProgress({ share }));
        previewImport(shop, { ...draft, locationId, onProgress })
            .catch(ifLatest(showFailure))
            .then(ifLatest(setPreview))
            .then(ifLatest(() => setProgress(null)));
        return () => {
            isLatest = false;
        };
    }, [shop, business, draft, locationId, running.busy]);

    return {
        file: draft?.file,
        preview,
        progress,
        running: running.busy,
        choose: choosing.run,
        run: running.run,
        stop: () => stopper.current.abort(),
        // Another sheet has other columns, so earlier answers do not carry over to it.
        revise: changes =>
            setDraft(({ file, choices }) => ({
                file,
                choices:
                    "sheet" in changes
                        ? changes
                        : { ...choices, ...changes, picks: { ...choices.picks, ...changes.picks } },
            })),
    };
};
