import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { askToConfirm } from '@/store/feedback';

/** Asks before Back throws away typed text. Pass false while a form submits, so that saving can leave. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void askToConfirm({
      title: 'Discard your changes?',
      message: 'What you typed here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((confirmed) => confirmed && navigation.dispatch(data.action));
  });
}
