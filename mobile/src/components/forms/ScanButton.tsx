import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ZodType } from 'zod';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { RADIUS, SOLID } from '../../theme';
import { BigMessage } from '../common/BigMessage';
import { Button } from '../common/Button';
import { Hint, Problem } from '../common/Hint';
import { Sheet } from '../common/Sheet';

interface Props {
  /** Such as "an Earshot button". */
  of: string;
  codeSchema: ZodType<string>;
  onScanned(code: string): void;
}

type Camera = 'closed' | 'open' | 'wrongCode' | 'denied' | 'missing';

export const ScanButton = ({ of, codeSchema, onScanned }: Props): ReactNode => {
  const { device, readiness } = usePhone();
  const [camera, setCamera] = useState<Camera>('closed');
  const open = useAction(async () =>
    setCamera((await readiness.ask('camera')) ? 'open' : 'denied'),
  );
  const openSettings = useAction(device.permissions.openSettings);
  const close = (): void => setCamera('closed');

  const read = (text: string): void => {
    const code = codeSchema.safeParse(text).data;
    setCamera(code ? 'closed' : 'wrongCode');
    if (code) onScanned(code);
  };

  return (
    <>
      <Button kind="outlined" icon="qr-code-scanner" label="Scan QR code" onPress={open.run} />
      {camera !== 'closed' && (
        <Sheet title="Scan QR code" onClose={close}>
          {camera === 'denied' || camera === 'missing' ? (
            <BigMessage
              icon="no-photography"
              tone="amber"
              title="No camera"
              message={
                camera === 'denied'
                  ? 'Earshot is not allowed to use the camera.'
                  : 'The camera did not start.'
              }
            >
              {camera === 'denied' && (
                <Button label="Open settings" onPress={() => openSettings.run('app')} />
              )}
            </BigMessage>
          ) : (
            <>
              <View style={styles.viewfinder}>
                <device.QrScanner onScanned={read} onUnavailable={() => setCamera('missing')} />
              </View>
              <Hint centred>Point the camera at the QR code of {of}.</Hint>
              {camera === 'wrongCode' && (
                <Problem centred text={`That is not the QR code of ${of}.`} />
              )}
            </>
          )}
          <Button kind="outlined" icon="keyboard" label="Type it instead" onPress={close} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1.2,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: SOLID.black,
  },
});
