import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Content,
  ErrorState,
  Header,
  Screen,
  SegmentedControl,
  Skeleton,
  Toolbar,
} from '../components';
import { FollowButton } from '../features/alerts/FollowButton';
import { CompareButton } from '../features/compare/CompareButton';
import { ForecastSection } from '../features/forecast/ForecastSection';
import { EndedListing } from '../features/market/EndedListing';
import { ListingSection } from '../features/market/ListingSection';
import { RoughTalentCard } from '../features/market/RoughTalentCard';
import { UpdateNotice } from '../features/market/UpdateNotice';
import { useListingDetails } from '../features/market/useListingDetails';
import { usePullToRefetch } from '../features/market/usePullToRefetch';
import { PlayerHeading } from '../features/player/PlayerHeading';
import { usePlayerPosition } from '../features/playerSettings/usePlayerPosition';

const SECTIONS = ['listing', 'forecast'];

function OpenListing({ listing, notice, refreshProps }) {
  const { t } = useTranslation();
  const { player } = listing;
  const position = usePlayerPosition(player);
  const [section, setSection] = useState(SECTIONS[0]);
  return (
    <>
      <Toolbar>
        <PlayerHeading player={player} position={position} />
        <SegmentedControl
          options={SECTIONS.map((value) => ({
            value,
            label: t(`market.player.sections.${value}`),
            testID: `listed-${value}`,
          }))}
          value={section}
          onChange={setSection}
        />
      </Toolbar>
      <Content key={section} {...refreshProps}>
        {notice}
        {section === 'listing' && <ListingSection listing={listing} />}
        {section === 'forecast' && (
          <>
            <ForecastSection player={player} />
            <RoughTalentCard player={player} />
          </>
        )}
      </Content>
    </>
  );
}

/** Needs only `playerId`. A `listing` parameter is shown while the live one loads. */
export function ListedPlayerScreen({ route }) {
  const { t } = useTranslation();
  const { playerId, listing: knownListing } = route.params;
  const { details, error, refetch } = useListingDetails(playerId, knownListing);
  const refreshProps = usePullToRefetch(refetch);
  const notice = <UpdateNotice error={error} onRetry={refetch} />;

  function renderBody() {
    if (details?.listing)
      return (
        <OpenListing
          key={playerId}
          listing={details.listing}
          notice={notice}
          refreshProps={refreshProps}
        />
      );
    if (details) {
      return (
        <Content {...refreshProps}>
          {notice}
          <EndedListing details={details} />
        </Content>
      );
    }
    return (
      <Content>
        {error ? (
          <ErrorState error={error} title={t('market.player.loadFailed')} onRetry={refetch} />
        ) : (
          <Skeleton />
        )}
      </Content>
    );
  }

  return (
    <Screen testID="listed-player-screen">
      <Header>
        {details && <FollowButton playerId={playerId} playerName={details.player.name} />}
        {details?.listing && <CompareButton player={details.player} />}
      </Header>
      {renderBody()}
    </Screen>
  );
}
