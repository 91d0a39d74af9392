import { type ImportKind, csvTemplate, localDateOf } from '@route-sales/core';

import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { saveFile } from '@/services/files/files';
import { showToast } from '@/store/feedback';

import { type ExportKind, exportFile } from '../data/exportFile';

async function saveCsv(title: string, contents: string): Promise<void> {
  const name = `${title}.csv`;
  if (await saveFile({ name, mimeType: 'text/csv', contents })) showToast(`Saved ${name}`);
}

export function useSaveTemplate(kind: ImportKind): Action<[]> {
  return useAction('Could not save the template', () => saveCsv(`${kind}-template`, csvTemplate(kind)));
}

export function useExport(kind: ExportKind): Action<[]> {
  const context = useDataContext();
  return useAction('Could not export', async () =>
    saveCsv(`${kind}-${localDateOf(context.now())}`, await exportFile(context, kind)),
  );
}
