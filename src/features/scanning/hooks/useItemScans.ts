import { plainBarcode } from '@route-sales/core';
import { Mutex } from 'async-mutex';
import { useState } from 'react';

import { reportFailure } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { useLatest } from '@/hooks/useLatest';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { signalScan } from '@/services/camera';
import { ask, askToConfirm, tell } from '@/store/feedback';

import { type ScannedItem, lookUpCode } from '../data/findItems';

const MOST_CHOICES = 20;

interface ItemScanOptions {
  /** If it returns a promise, the next scan waits for it. */
  onItem: (item: ScannedItem) => unknown;
  allowInactive: boolean;
  /** The item form is about to cover the screen. */
  onLeave: () => void;
}

async function chooseAmong(items: ScannedItem[], code: string): Promise<ScannedItem | undefined> {
  if (items.length < 2) return items[0];
  signalScan('attention');
  const chosenId = await ask({
    title: 'Which item?',
    message: `${items.length} items have the code ${code}.`,
    choices: items
      .slice(0, MOST_CHOICES)
      .map((item) => ({ value: item.id, label: `${item.name} (${item.code})`, variant: 'tinted' })),
  });
  return items.find((item) => item.id === chosenId);
}

/** Turns codes into items, one at a time and in order, so that a fast scanner loses none. */
export function useItemScans(options: ItemScanOptions): (code: string) => void {
  const context = useDataContext();
  const navigation = useRootNavigation();
  const latest = useLatest(options);
  const [queue] = useState(() => new Mutex());

  function visitItemForm(barcode: string): Promise<void> {
    return new Promise((resolve) => {
      const stopWaiting = navigation.addListener('focus', () => {
        stopWaiting();
        resolve();
      });
      latest.current.onLeave();
      navigation.navigate('ItemEdit', { barcode });
    });
  }

  async function findOrCreate(code: string): Promise<ScannedItem[]> {
    const found = await lookUpCode(context, code);
    if (found.length > 0) return found;
    signalScan('attention');
    const message = `No item has the code ${code}.`;
    if (!(await askToConfirm({ title: 'Create item?', message, confirmLabel: 'Create item' }))) return [];
    await visitItemForm(code);
    return lookUpCode(context, code);
  }

  async function deliver(code: string): Promise<void> {
    const item = await chooseAmong(await findOrCreate(code), code);
    if (!item) return;
    if (!item.active && !latest.current.allowInactive) {
      signalScan('attention');
      return tell(`${item.name} is inactive`, 'It cannot be sold until an admin makes it active again.');
    }
    await latest.current.onItem(item);
    signalScan('accepted');
  }

  return (code) => {
    queue.runExclusive(() => deliver(plainBarcode(code))).catch(reportFailure('Could not use that scan'));
  };
}
