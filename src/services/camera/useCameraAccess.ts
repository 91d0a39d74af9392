import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

export type CameraAccess = 'asking' | 'granted' | 'denied';

/** Asks for the camera when the caller mounts. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, []);
  return access;
}
