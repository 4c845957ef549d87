import type { PickedDocument } from '@/platform/documentTypes';

import { getApi, readData } from './client';
import { CodedError } from './errors';
import type {
  MarkImportChoices,
  MarkImportPreview,
  MarkImportTotals,
  Role,
  RosterChoices,
  RosterImportResult,
  RosterPreview,
} from './schema';

const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export type RosterImportChoices = RosterChoices & { defaultRole?: Role };

/** The server keeps nothing between calls, so each one sends the documents and every choice. */
export interface ImportApi<Choices, Preview, Result> {
  requestPreview(documents: PickedDocument[], choices: Choices): Promise<Preview>;
  applyImport(documents: PickedDocument[], choices: Choices): Promise<Result>;
}

function createRequest(
  documents: PickedDocument[],
  choices: object,
  defaultRole?: Role,
): { body: never } {
  const totalBytes = documents.reduce((sum, { content }) => sum + content.size, 0);
  if (totalBytes > MAX_IMPORT_BYTES) {
    const message = `The documents have ${totalBytes} bytes, expected at most ${MAX_IMPORT_BYTES}`;
    throw new CodedError('import_too_large', message);
  }
  const form = new FormData();
  form.append('choices', JSON.stringify(choices));
  if (defaultRole) form.append('defaultRole', defaultRole);
  for (const { content } of documents) form.append('file', content);
  // openapi-fetch sends a FormData as it is, but its types describe a binary part as a string.
  return { body: form as never };
}

export const rosterImportApi: ImportApi<RosterImportChoices, RosterPreview, RosterImportResult> = {
  requestPreview: async (documents, { defaultRole, ...choices }) =>
    readData(
      getApi().POST('/roster-imports/preview', createRequest(documents, choices, defaultRole)),
    ),
  applyImport: async (documents, { defaultRole, ...choices }) =>
    readData(getApi().POST('/roster-imports', createRequest(documents, choices, defaultRole))),
};

export const resultsImportApi: ImportApi<MarkImportChoices, MarkImportPreview, MarkImportTotals> = {
  requestPreview: async (documents, choices) =>
    readData(getApi().POST('/mark-imports/preview', createRequest(documents, choices))),
  applyImport: async (documents, choices) =>
    readData(getApi().POST('/mark-imports', createRequest(documents, choices))),
};
