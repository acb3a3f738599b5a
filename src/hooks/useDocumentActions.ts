import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentError, type OutputDocument, type ViewShare } from '../platform/documents';
import { useServices } from '../platform/services';
import { useShowToast } from './useShowToast';

type DocumentAction = 'save' | 'share';
type DocumentSource = OutputDocument | (() => Promise<OutputDocument>);

export interface DocumentActions {
  runningAction: DocumentAction | null;
  saveDocument(source: DocumentSource): Promise<void>;
  shareDocument(source: DocumentSource): Promise<void>;
  shareView(share: ViewShare): Promise<void>;
}

async function resolveDocument(source: DocumentSource): Promise<OutputDocument> {
  return typeof source === 'function' ? source() : source;
}

/** Runs one save or share at a time, and tells the user of its outcome. No action rejects. */
export function useDocumentActions(): DocumentActions {
  const { t } = useTranslation();
  const { documents } = useServices();
  const showToast = useShowToast();
  const [runningAction, setRunningAction] = useState<DocumentAction | null>(null);
  const isRunningRef = useRef(false);

  async function runAction(action: DocumentAction, run: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningAction(action);
    try {
      await run();
    } catch (error) {
      const failure = error instanceof DocumentError ? error.failure : 'create';
      showToast({ message: t(`report.failures.${failure}`) });
    } finally {
      isRunningRef.current = false;
      setRunningAction(null);
    }
  }

  return {
    runningAction,
    saveDocument: (source) =>
      runAction('save', async () => {
        const outcome = await documents.saveDocument(await resolveDocument(source));
        if (outcome === 'saved') showToast({ message: t('report.saved') });
      }),
    shareDocument: (source) =>
      runAction('share', async () => documents.shareDocument(await resolveDocument(source))),
    shareView: (share) => runAction('share', () => documents.shareView(share)),
  };
}
