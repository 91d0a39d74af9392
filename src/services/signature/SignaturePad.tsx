import { RuleError } from '@route-sales/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { palette } from '@/config/tokens';

import { SIGNATURE_WIDTH, type SignaturePadProps } from './port';

const BARE_PAD =
  '.m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none } .m-signature-pad--footer { display: none }';
const ANSWER_TIMEOUT_MS = 5_000;

/** The canvas draws at the screen's density, which is several times what paper can show. */
async function shrink(image: string): Promise<string> {
  const small = await ImageManipulator.manipulate(image).resize({ width: SIGNATURE_WIDTH }).renderAsync();
  const { base64 } = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
  return `data:image/png;base64,${base64}`;
}

export function SignaturePad({ ref }: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  const answer = useRef<(image: string | null) => void>(null);
  useImperativeHandle(ref, () => ({
    async read() {
      const image = await new Promise<string | null>((resolve, reject) => {
        // A web view that is still loading, or that the system has ended, never answers.
        const silence = new RuleError('The signature pad did not answer. Tap Clear and sign again.');
        const timer = setTimeout(() => reject(silence), ANSWER_TIMEOUT_MS);
        answer.current = (drawn) => {
          clearTimeout(timer);
          resolve(drawn);
        };
        canvas.current?.readSignature();
      });
      return image && shrink(image);
    },
  }));
  return (
    <SignatureCanvas
      ref={canvas}
      imageType="image/png"
      backgroundColor={palette.card}
      minWidth={1}
      webStyle={BARE_PAD}
      onOK={(image) => answer.current?.(image)}
      onEmpty={() => answer.current?.(null)}
    />
  );
}
