import ExternalLink from 'lucide-react-native/icons/external-link';
import { Button } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

const PLAYER_PAGE_URL = 'https://sokker.org/player/PID/';

/** Opens the player's page in the game, where bids are placed. The app itself never bids. */
export function GameLinkButton({ playerId, ...buttonProps }) {
  const { links } = useServices();
  const isOnline = useIsOnline();
  const openPage = useAction(() => links.openUrl(`${PLAYER_PAGE_URL}${playerId}`));
  return (
    <Button
      role="link"
      icon={ExternalLink}
      isDisabled={!isOnline}
      onPress={() => openPage.run()}
      {...buttonProps}
    />
  );
}
