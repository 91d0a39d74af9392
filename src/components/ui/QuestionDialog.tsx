import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { RAISED_SHADOW, corner, palette, space } from '@/config/tokens';
import type { OpenQuestion } from '@/store/feedback';

import { TapCover } from '../layout/DoubleTapShield';
import { ActionButton } from './ActionButton';
import { Typography } from './Typography';

export function QuestionDialog({ question }: { question: OpenQuestion }): ReactElement {
  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer(null)}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          {message ? <Typography color="textSoft">{message}</Typography> : null}
          <View style={styles.choices}>
            {choices.map(({ value, label, variant }) => (
              <ActionButton key={value} label={label} variant={variant} onPress={() => answer(value)} />
            ))}
            <ActionButton label={cancelLabel} variant="plain" onPress={() => answer(null)} />
            <TapCover key={title} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md, backgroundColor: palette.scrim },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: corner.sheet,
    backgroundColor: palette.card,
    boxShadow: RAISED_SHADOW,
  },
  content: { padding: space.lg, paddingBottom: space.gap, gap: space.sm },
  choices: { gap: space.sm, marginTop: space.sm },
});
