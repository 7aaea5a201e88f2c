import { appLink, groupCode, isolated, type Person } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { createInvitation, unlink } from '../../api/appLinks';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

/** Invites a saved contact or watcher to the app, or shows who took the invitation. */
export const AppLinkRow = ({
  person,
}: {
  person: Pick<Person, 'name' | 'phoneE164' | 'appLink'>;
}): ReactNode => {
  const { device, server } = usePhone();
  const link = person.appLink;
  const remove = useAction((id: string) => server.send(unlink(id)));
  const invite = useAction(async () => {
    const { code } = await server.send(createInvitation(person.phoneE164));
    await device.share(
      `Get my Earshot alerts in the app too. Under Contacts, open “People who alert you” and enter ${groupCode(code)} within 7 days, or open ${appLink('invite', code)}`,
    );
  });

  return link ? (
    <Row
      icon="link"
      tone="green"
      title="Has app"
      detail={`Linked to ${isolated(link.name) || 'an account with no name yet'}`}
    >
      <Button
        kind="plainDanger"
        label="Unlink"
        spokenLabel={`Unlink ${person.name}`}
        onPress={() => remove.run(link.id)}
        isBusy={remove.isBusy}
      />
    </Row>
  ) : (
    <Row
      icon="add-link"
      title="Invite to the app"
      detail="For a notification as well as the text"
      onPress={invite.run}
    />
  );
};
