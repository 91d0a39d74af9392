import { DOCUMENT_TYPE_LABELS, formatShortDate } from '@route-sales/core';
import { useLayoutEffect, useMemo } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { ActionButton, Typography } from '@/components/ui';
import { COLUMN_WIDTH, TOUCH_TARGET, space } from '@/config/tokens';
import { useToday } from '@/hooks/useToday';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { Editor } from './useEditor';

const BESIDE_TITLE = 2 * (TOUCH_TARGET + space.md);

/** Puts the customer, type and date in the navigation bar, where they cost the lines no room. */
export function useEditorHeader({ draft, customer, practice, priced }: Editor, onDetails: () => void): void {
  const navigation = useRootNavigation();
  const date = useToday();
  const today = useMemo(() => formatShortDate(date), [date]);
  const maxWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - BESIDE_TITLE;
  const kind = practice ? `Practice ${draft.type}` : DOCUMENT_TYPE_LABELS[draft.type];
  const po = draft.poNumber && `PO ${draft.poNumber}`;
  const facts = [kind, today, priced?.signature && 'Signed', po].filter(Boolean).join(' · ');
  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <View style={{ maxWidth }}>
          <Typography role="heading" variant="heading" color="title" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {customer.name}
          </Typography>
          <Typography
            variant="label"
            color={practice ? 'info' : undefined}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {facts}
          </Typography>
        </View>
      ),
      headerRight: () => (
        <ActionButton
          label="PO number, note and more"
          icon="ellipsis-vertical"
          iconOnly
          variant="plain"
          onPress={onDetails}
        />
      ),
    });
  }, [navigation, customer.name, facts, practice, maxWidth, onDetails]);
}
