import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useObstacles } from '../../hooks/useObstacles';
import { usePhone, useStatus } from '../../hooks/usePhone';
import type { SettingsPage } from '../../types/device.types';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export const PermissionBanner = (): ReactNode => {
  const { device, readiness } = usePhone();
  const denied = useStatus('deniedPermissions');
  const [first, ...others] = Object.values(useObstacles()).filter(obstacle => obstacle !== null);

  // An iPhone's settings list a permission only once the app has asked for it.
  const fix = useAction(async (page: SettingsPage) => {
    const isSettled = page === 'app' && denied[0] && (await readiness.ask(denied[0]));
    if (!isSettled) await device.permissions.openSettings(page);
  });

  if (!first) return null;
  const message = [first.consequence, ...others.map(({ title }) => `Also: ${title}.`)].join('\n');
  return (
    <Banner tone="amber" icon="warning" title={first.title} message={message}>
      <Button kind="outlined" label="Open settings" onPress={() => fix.run(first.fixedIn)} />
    </Banner>
  );
};
