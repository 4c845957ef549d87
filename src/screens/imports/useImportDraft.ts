import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { CodedError } from '@/api/errors';
import type { ImportApi } from '@/api/imports';
import { createId } from '@/platform/createId';
import type { PickedDocument } from '@/platform/documentTypes';
import { playHaptic } from '@/platform/haptics';
import { getPlatformServices } from '@/platform/platformServices';
import { syncNow } from '@/services/syncedData';
import { showErrorToast } from '@/stores/toastStore';

interface ImportDraftOptions<Choices> {
  initialChoices: Choices;
  isMultiple: boolean;
}

export interface ImportDraft<Choices = unknown, Preview = unknown, Result = unknown> {
  documents: PickedDocument[];
  choices: Choices;
  hasChangedChoices: boolean;
  /** Keeps the previous preview while the server applies a new choice. */
  previewQuery: UseQueryResult<Preview>;
  importMutation: UseMutationResult<Result, unknown, void>;
  pickDocuments(): void;
  removeDocument(document: PickedDocument): void;
  changeChoices(change: Partial<Choices>): void;
}

/** Holds the picked documents and the importer's choices until the import is confirmed. */
export function useImportDraft<Choices, Preview, Result>(
  api: ImportApi<Choices, Preview, Result>,
  { initialChoices, isMultiple }: ImportDraftOptions<NoInfer<Choices>>,
): ImportDraft<Choices, Preview, Result> {
  const [pickedDocuments, setPickedDocuments] = useState<PickedDocument[]>([]);
  const [{ selectionId, documents }, setSelection] = useState({
    selectionId: '',
    documents: pickedDocuments,
  });
  const [changedChoices, setChangedChoices] = useState<Choices>();
  const choices = changedChoices ?? initialChoices;

  // The copies hold children's names, so they do not outlive the screen.
  useEffect(
    () => () => pickedDocuments.forEach((document) => document.release()),
    [pickedDocuments],
  );

  const previewQuery = useQuery<Preview>({
    queryKey: ['importPreview', selectionId, choices],
    queryFn: () => api.requestPreview(documents, choices),
    enabled: documents.length > 0,
    placeholderData: (previous, query) =>
      query?.queryKey[1] === selectionId ? previous : undefined,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    gcTime: 0,
    structuralSharing: false,
    meta: { isPersisted: false },
  });
  const importMutation = useMutation({
    mutationFn: () => api.applyImport(documents, choices),
    onSuccess() {
      playHaptic('success');
      void syncNow();
    },
    onError: showErrorToast,
  });

  function selectDocuments(selectedDocuments: PickedDocument[]): void {
    setSelection({ selectionId: createId(), documents: selectedDocuments });
    setChangedChoices(undefined);
    importMutation.reset();
  }

  async function pickDocuments(): Promise<void> {
    try {
      const newDocuments = await getPlatformServices().documentPicker.pickDocuments({ isMultiple });
      if (newDocuments.length === 0) return;
      setPickedDocuments(newDocuments);
      selectDocuments(newDocuments);
    } catch (error) {
      showErrorToast(
        new CodedError('document_unavailable', 'The document picker failed', { cause: error }),
      );
    }
  }

  return {
    documents,
    choices,
    hasChangedChoices: changedChoices !== undefined,
    previewQuery,
    importMutation,
    pickDocuments: () => void pickDocuments(),
    removeDocument: (document) => selectDocuments(documents.filter((other) => other !== document)),
    changeChoices: (change) =>
      setChangedChoices((previous) => ({ ...(previous ?? initialChoices), ...change })),
  };
}
