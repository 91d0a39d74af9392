import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { askToConfirm } from '@/store/feedback';

function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/** Asks before Back throws away typed text. Pass false while a form submits, so that saving can leave. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void askToDiscard().then((confirmed) => confirmed && navigation.dispatch(data.action));
  });
}

/** The same question for a sheet: gives what its `onClose` should be. */
export function guardedClose(hasUnsavedChanges: boolean, close: () => void): () => void {
  return hasUnsavedChanges ? () => void askToDiscard().then((confirmed) => confirmed && close()) : close;
}
