import { HELPER_GRID_M, isHelping, type HelpRequest, type Point } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { helpRequestById } from '../../api/helpRequests';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { BigMessage } from '../../components/common/BigMessage';
import { Button } from '../../components/common/Button';
import { CallPoliceButton } from '../../components/common/CallPoliceButton';
import { Hint } from '../../components/common/Hint';
import { Line } from '../../components/common/Layout';
import { Loading } from '../../components/common/Loading';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { MapFrame } from '../../components/map/MapFrame';
import { TrailMap } from '../../components/map/TrailMap';
import { helpRequestWording } from '../../content/helpRequests';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhone } from '../../hooks/usePhone';
import { usePolled } from '../../hooks/useServerData';
import type { ScreenProps } from '../../types/navigation.types';
import { isGone } from '../../utils/failures';

const NO_LONGER_NEEDED = 'Help is no longer needed';

const ApproximateMap = ({ area }: { area: Point }): ReactNode => {
  const bar = (
    <>
      <AppText variant="label">Approximate area</AppText>
      <Hint>You see exactly where once you accept.</Hint>
    </>
  );
  const list = (
    <AppText>
      Within {HELPER_GRID_M} m of {area.lat.toFixed(3)}, {area.lng.toFixed(3)}
    </AppText>
  );
  return (
    <MapFrame
      bar={bar}
      list={list}
      centre={area}
      radiusM={HELPER_GRID_M}
      isExact={false}
      trail={[]}
      helpers={[]}
    />
  );
};

const Answers = ({ request }: { request: HelpRequest }): ReactNode => {
  const navigation = useNavigation();
  const { helping } = usePhone();
  const hasAccepted = isHelping(request);
  const no = useAction(() => helping.respond(request.id, 'declined').then(navigation.goBack));
  const yes = useAction(() => helping.respond(request.id, hasAccepted ? 'arrived' : 'accepted'));
  return (
    <>
      {!hasAccepted && <Hint centred>Accepting shares your location until the alarm ends.</Hint>}
      {request.status === 'arrived' && <Hint centred>You have said that you are there.</Hint>}
      <Line wrap>
        <Button
          inLine
          kind="outlined"
          label={hasAccepted ? 'Withdraw' : 'Decline'}
          onPress={no.run}
          isBusy={no.isBusy}
        />
        {request.status !== 'arrived' && (
          <Button
            inLine
            kind="accept"
            label={hasAccepted ? 'I’m here' : 'Accept'}
            onPress={yes.run}
            isBusy={yes.isBusy}
          />
        )}
      </Line>
    </>
  );
};

export const HelpRequestScreen = ({ route, navigation }: ScreenProps<'HelpRequest'>): ReactNode => {
  const directions = useAction(usePhone().device.links.showDirections);
  const query = usePolled(helpRequestById(route.params.id));
  const request = query.data;
  // A request is erased a day after its alarm ends.
  const isOver = request?.needed === false || isGone(query.error);
  useAnnouncement(isOver ? NO_LONGER_NEEDED : null);

  if (isOver || !request) {
    return (
      <ScreenFrame
        title="Help Request"
        footer={isOver && <Button label="Done" onPress={navigation.goBack} />}
      >
        {isOver ? (
          <BigMessage
            icon="volunteer-activism"
            title={NO_LONGER_NEEDED}
            message="The alarm has ended, and your location is not being shared. Thank you."
          />
        ) : (
          <Loading query={query} />
        )}
      </ScreenFrame>
    );
  }

  const { person, area } = request;
  const { title, detail } = helpRequestWording(request);
  return (
    <ScreenFrame title="Help Request" footer={<Answers request={request} />}>
      <Banner tone="red" icon="volunteer-activism" title={title} message={detail} />
      {person ? (
        <>
          <Banner
            tone="amber"
            icon="warning"
            title="Call the police first. Do not confront anyone."
          >
            <Line wrap gap="s">
              <CallPoliceButton inLine kind="danger" />
              <Button
                inLine
                kind="outlined"
                icon="directions"
                label="Directions"
                onPress={() => directions.run(person.fix)}
              />
            </Line>
          </Banner>
          <TrailMap fixes={[person.fix]} floorHint={person.floorHint} />
        </>
      ) : (
        area && <ApproximateMap area={area} />
      )}
    </ScreenFrame>
  );
};
