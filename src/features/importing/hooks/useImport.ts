import { type ImportKind, type ImportOutcome, checkCsvSize } from '@route-sales/core';
import { useState } from 'react';

import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { describeError } from '@/services/errors/describeError';
import { pickFile } from '@/services/files/files';

import { type ImportProgress, importFile } from '../data/importFile';

export type ImportState =
  | { stage: 'waiting' }
  | { stage: 'working'; fileName: string; progress: ImportProgress | null }
  | { stage: 'refused'; fileName: string; reason: string }
  | { stage: 'finished'; fileName: string; outcome: ImportOutcome };

const WAITING: ImportState = { stage: 'waiting' };

interface Import {
  state: ImportState;
  chooseFile: Action<[]>;
  startOver: () => void;
}

export function useImport(kind: ImportKind): Import {
  const context = useDataContext();
  const [state, setState] = useState<ImportState>(WAITING);

  const chooseFile = useAction('Could not open the file', async () => {
    const file = await pickFile();
    if (!file) return;
    const fileName = file.name;
    const showProgress = (progress: ImportProgress | null): void => setState({ stage: 'working', fileName, progress });
    try {
      checkCsvSize(file.size);
      showProgress(null);
      const outcome = await importFile(context, kind, await file.bytes(), showProgress);
      setState({ stage: 'finished', fileName, outcome });
    } catch (error) {
      setState({ stage: 'refused', fileName, reason: describeError(error) });
    }
  });
  return { state, chooseFile, startOver: () => setState(WAITING) };
}
