import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../common/Button';
import { Hint } from '../common/Hint';
import { Icon, type IconName } from '../common/Icon';
import { Column } from '../common/Layout';
import { Waiting } from '../common/Loading';
import { Row } from '../common/Row';

interface Nearby {
  title: string;
  detail?: string;
  pick(): void;
}

interface Props {
  /** Such as "Wi-Fi networks". */
  things: string;
  icon: IconName;
  scansAtOnce: boolean;
  /** Null when the phone could not scan. */
  scan(): Promise<Nearby[] | null>;
}

export const NearbyList = ({ things, icon, scansAtOnce, scan }: Props): ReactNode => {
  const { mutate, reset, data, isPending, isError } = useMutation({ mutationFn: scan });
  const [startsScanning] = useState(scansAtOnce);
  useEffect(() => {
    if (startsScanning) mutate();
  }, [mutate, startsScanning]);

  if (isPending) return <Waiting label={`Scanning for ${things}…`} />;
  return (
    <Column gap="s">
      {data?.map(({ pick, ...row }) => (
        <Row key={row.title + row.detail} icon={icon} {...row} onPress={() => [pick(), reset()]}>
          <Icon name="add" ink="primary" />
        </Row>
      ))}
      {data?.length === 0 && (
        <Hint>No {things} were found nearby. Move closer, or type the details.</Hint>
      )}
      {(data === null || isError) && (
        <Hint>
          This phone could not scan. Check that Bluetooth, Wi-Fi and location are on, or type the
          details.
        </Hint>
      )}
      <Button kind="outlined" icon="radar" label={`Scan for ${things}`} onPress={mutate} />
    </Column>
  );
};
