import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Content,
  EmptyState,
  Header,
  Screen,
  SegmentedControl,
  Toolbar,
} from '../components';
import { FollowButton } from '../features/alerts/FollowButton';
import { OfflineNotice } from '../features/club/SyncStatus';
import { usePlayer } from '../features/club/useClub';
import { CompareButton } from '../features/compare/CompareButton';
import { ForecastSection } from '../features/forecast/ForecastSection';
import { HistorySection } from '../features/player/HistorySection';
import { PlayerHeading } from '../features/player/PlayerHeading';
import { SkillsSection } from '../features/player/SkillsSection';
import { usePlayerPosition } from '../features/playerSettings/usePlayerPosition';
import { TalentCard } from '../features/talent/TalentCard';

const SECTIONS = ['forecast', 'skills', 'history'];
const FORMER_PLAYER_SECTIONS = ['history', 'skills'];

function PlayerDetail({ player }) {
  const { t } = useTranslation();
  const position = usePlayerPosition(player);
  const sections = player.isFormer ? FORMER_PLAYER_SECTIONS : SECTIONS;
  const [chosenSection, setChosenSection] = useState(null);
  const section = sections.includes(chosenSection) ? chosenSection : sections[0];

  return (
    <Screen testID="player-screen">
      <Header>
        <FollowButton playerId={player.id} playerName={player.name} />
        <CompareButton player={player} />
      </Header>
      <Toolbar>
        <PlayerHeading player={player} position={position} />
        <SegmentedControl
          options={sections.map((value) => ({
            value,
            label: t(`player.sections.${value}`),
            testID: `player-${value}`,
          }))}
          value={section}
          onChange={setChosenSection}
        />
      </Toolbar>
      <Content key={section}>
        <OfflineNotice />
        {player.isFormer && <Banner message={t('player.formerNotice')} />}
        {section === 'forecast' && (
          <>
            <ForecastSection player={player} />
            <TalentCard player={player} />
          </>
        )}
        {section === 'skills' && <SkillsSection player={player} position={position} />}
        {section === 'history' && <HistorySection player={player} />}
      </Content>
    </Screen>
  );
}

export function PlayerDetailScreen({ route }) {
  const { t } = useTranslation();
  const player = usePlayer(route.params.playerId);
  if (player) return <PlayerDetail key={player.id} player={player} />;
  return (
    <Screen>
      <Header />
      <EmptyState
        icon={UserSearch}
        title={t('player.missingTitle')}
        message={t('player.missingMessage')}
      />
    </Screen>
  );
}
