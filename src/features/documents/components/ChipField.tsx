import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip, Typography } from '@/components/ui';
import { space } from '@/config/tokens';

interface ChipFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Labels by value. */
  choices: Record<string, string>;
}

export function ChipField<Values extends FieldValues, Output>(props: ChipFieldProps<Values, Output>): ReactElement {
  const { control, name, label, choices } = props;
  const { field } = useController({ control, name });
  return (
    <View>
      <Typography variant="label">{label}</Typography>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {Object.entries(choices).map(([value, text]) => (
          <ChoiceChip key={value} label={text} selected={field.value === value} onPress={() => field.onChange(value)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs } });
