import { create } from 'zustand';

import type { ActionLook } from '@/components/ui/ActionButton';

export interface Question<Value extends string = string> {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; variant?: ActionLook }[];
  cancelLabel?: string;
}

export interface OpenQuestion extends Question {
  answer: (value: string | null) => void;
}

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface Feedback {
  layers: string[];
  questions: OpenQuestion[];
  toast: Toast | null;
}

export const useFeedback = create<Feedback>(() => ({ layers: [], questions: [], toast: null }));

/** Makes a layer the one that draws feedback, until the returned function is called. */
export function claimFeedback(layer: string): () => void {
  useFeedback.setState(({ layers }) => ({ layers: [...layers, layer] }));
  return () => useFeedback.setState(({ layers }) => ({ layers: layers.filter((other) => other !== layer) }));
}

/** Resolves to the chosen value, or to null when the dialog is cancelled. */
export function ask<Value extends string>(question: Question<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer(value) {
        useFeedback.setState(({ questions }) => ({ questions: questions.filter((other) => other !== open) }));
        resolve(value as Value | null);
      },
    };
    useFeedback.setState(({ questions }) => ({ questions: [...questions, open] }));
  });
}

export async function askToConfirm(
  question: Omit<Question, 'choices'> & { confirmLabel: string; destructive?: boolean },
): Promise<boolean> {
  const variant = question.destructive ? 'danger' : 'primary';
  return (await ask({ ...question, choices: [{ value: 'yes', label: question.confirmLabel, variant }] })) !== null;
}

/** A message that stays until it has been read. */
export async function tell(title: string, message?: string): Promise<void> {
  await ask({ title, message, choices: [], cancelLabel: 'OK' });
}

export function showToast(message: string, action?: Toast['action']): void {
  useFeedback.setState({ toast: { message, action } });
}

export function dismissToast(): void {
  useFeedback.setState({ toast: null });
}
