import { type CSSProperties, type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';

import { palette } from '@/config/tokens';

import { SIGNATURE_WIDTH, type SignaturePadProps } from './port';

const FILL: CSSProperties = { width: '100%', height: '100%' };

export function SignaturePad({ ref }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pad = useRef<Pad>(null);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const drawing = new Pad(canvas, { backgroundColor: palette.card, minWidth: 1 });
    pad.current = drawing;
    // The canvas always has the stored image's width, whatever size it is shown at.
    const fitting = new ResizeObserver(() => {
      if (canvas.clientWidth === 0) return;
      const scale = SIGNATURE_WIDTH / canvas.clientWidth;
      [canvas.width, canvas.height] = [SIGNATURE_WIDTH, Math.round(canvas.clientHeight * scale)];
      canvas.getContext('2d')?.scale(scale, scale);
      drawing.redraw();
    });
    fitting.observe(canvas);
    return () => {
      fitting.disconnect();
      drawing.off();
    };
  }, []);
  useImperativeHandle(ref, () => ({
    read: async () => (pad.current?.toData().length ? pad.current.toDataURL('image/png') : null),
  }));
  return <canvas ref={canvasRef} role="img" aria-label="Signature pad" style={FILL} />;
}
