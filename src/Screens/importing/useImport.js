import { useEffect, useRef, useState } from "react";
import {
    IMPORT_LIMITS,
    previewImport,
    readContactFile,
    runImport,
} from "../../Api/importing/importing";
import { pickFile } from "../../Device/files";
import { useAction, useShop } from "../../Hooks";

/** A file, the choices made about it, its preview and the run. `progress` is null while at rest. */
export const useImport = (kind, onEnd) => {
    const shop = useShop();
    const [draft, setDraft] = useState(null);
    const [progress, setProgress] = useState(null);
    const stopper = useRef(null);
    useEffect(() => () => stopper.current?.abort(), []);

    const showingProgress = async work => {
        setProgress({ share: 0 });
        try {
            await work();
        } finally {
            setProgress(null);
        }
    };
    const look = async (file, choices) => {
        const onProgress = share => setProgress({ share });
        setDraft({
            file,
            choices,
            preview: await previewImport(shop, { file, kind, onProgress, ...choices }),
        });
    };

    const choosing = useAction(async () => {
        const picked = await pickFile({ maxBytes: IMPORT_LIMITS.fileBytes });
        if (picked) await showingProgress(async () => look(await readContactFile(picked), {}));
    });
    // Another sheet has other columns, so earlier answers do not carry over to it.
    const revising = useAction(changes =>
        showingProgress(() =>
            look(draft.file, "sheet" in changes ? changes : { ...draft.choices, ...changes }),
        ),
    );
    const running = useAction(() =>
        showingProgress(async () => {
            stopper.current = new AbortController();
            const onProgress = counts =>
                setProgress({ ...counts, share: counts.done / counts.total });
            onEnd(
                await runImport(shop, {
                    preview: draft.preview,
                    onProgress,
                    signal: stopper.current.signal,
                }),
            );
        }),
    );

    return {
        ...draft,
        progress,
        running: running.busy,
        choose: choosing.run,
        revise: revising.run,
        run: running.run,
        stop: () => stopper.current.abort(),
    };
};
