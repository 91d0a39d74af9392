import { type ReactElement, useEffect, useId } from 'react';

import { claimFeedback, useFeedback } from '@/store/feedback';

import { QuestionDialog } from './QuestionDialog';
import { ToastBar } from './ToastBar';

/** Draws dialogs and toasts. Each sheet has a layer too, since nothing outside a modal can show above it. */
export function FeedbackLayer(): ReactElement | null {
  const id = useId();
  useEffect(() => claimFeedback(id), [id]);
  const { layers, questions, toast } = useFeedback();
  if (layers.at(-1) !== id) return null;
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {questions[0] && <QuestionDialog question={questions[0]} />}
    </>
  );
}
