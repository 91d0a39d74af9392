import { type ReactElement, useState } from 'react';
import { Linking, Platform, StyleSheet, View, useWindowDimensions } from 'react-native';

import { ActionButton, Notice } from '@/components/ui';
import { corner, palette, space } from '@/config/tokens';
import { BarcodeCamera, useCameraAccess } from '@/services/camera';

/** The live picture with its torch, or why there is none. */
export function Viewfinder({ onScan, hint }: { onScan: (code: string) => void; hint?: string }): ReactElement {
  const access = useCameraAccess();
  const { height } = useWindowDimensions();
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);

  if (failed) return <Notice tone="warning" title="The camera did not start" message="Type the code instead." />;
  if (access === 'denied') {
    return (
      <Notice tone="warning" title="No access to the camera" message="Type the code, or allow the camera in settings.">
        {Platform.OS !== 'web' && (
          <ActionButton label="Open settings" variant="secondary" size="compact" onPress={Linking.openSettings} />
        )}
      </Notice>
    );
  }
  return (
    <>
      <View style={[styles.frame, { height: height * 0.32 }]}>
        {access === 'granted' && <BarcodeCamera torch={torch} onScan={onScan} onFailure={() => setFailed(true)} />}
        <View style={styles.aim} />
        <ActionButton
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          iconOnly
          variant={torch ? 'primary' : 'tinted'}
          onPress={() => setTorch(!torch)}
          style={styles.torch}
        />
      </View>
      {hint && <Notice message={hint} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.card,
    overflow: 'hidden',
    backgroundColor: palette.title,
  },
  aim: { width: '76%', height: '60%', borderWidth: 3, borderRadius: corner.control, borderColor: palette.accent },
  torch: { position: 'absolute', right: space.sm, bottom: space.sm },
});
