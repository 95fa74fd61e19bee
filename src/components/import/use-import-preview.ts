import { useEffect, useRef, useState } from 'react';

import type { ImportPreview, LinkOptions } from '@/import/importer';
import { importer } from '@/runtime/importer';
import { describeFailure, type Failure } from '@/utils/describe-failure';

import type { ImportDraft } from './import-draft';

export type ImportStep = Parameters<NonNullable<LinkOptions['onProgress']>>[0] | 'text';

export type ImportStage =
    | { name: 'editing'; failure?: Failure }
    | { name: 'working'; step: ImportStep }
    | { name: 'previewing'; preview: ImportPreview };

/** Takes a draft to its preview. Nothing is saved, and a cancelled request's late answer is dropped. */
export function useImportPreview() {
    const [stage, setStage] = useState<ImportStage>({ name: 'editing' });
    const running = useRef<AbortController>(null);
    useEffect(() => () => running.current?.abort(), []);

    function request({ source, link, title, text }: ImportDraft, allowAdult = false) {
        running.current?.abort();
        running.current = new AbortController();
        const { signal } = running.current;
        function advance(next: ImportStage) {
            if (!signal.aborted) {
                setStage(next);
            }
        }
        const onProgress = (step: ImportStep) => advance({ name: 'working', step });

        onProgress(source === 'link' ? 'page' : 'text');
        const previewing =
            source === 'link'
                ? importer.previewLink(link, { signal, allowAdult, onProgress })
                : importer.previewText(title.trim(), text);
        previewing.then(
            (preview) => advance({ name: 'previewing', preview }),
            (error: unknown) => advance({ name: 'editing', failure: describeFailure(error, 'The import failed') }),
        );
    }

    function edit() {
        running.current?.abort();
        setStage({ name: 'editing' });
    }

    return { stage, request, edit };
}
