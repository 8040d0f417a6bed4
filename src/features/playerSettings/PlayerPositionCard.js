import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPlayerPosition,
  getPositionRating,
  POSITIONS,
} from '../../../functions/domain/positions.js';
import { Card, CardLink, ListRow, OptionSheet } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { PositionBadge } from '../squad/PositionBadge';
import { usePlayerSettings } from './usePlayerSettings';

/** The position by which the app rates, audits and values `player`, and the user's choice of it. */
export function PlayerPositionCard({ player }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { settings, saveSettings } = usePlayerSettings(player.id);
  const save = useAction(saveSettings);
  const [isOpen, setIsOpen] = useState(false);
  const position = getPlayerPosition(player, settings.position);
  const automaticSource = player.assignment?.position ? 'game' : 'rating';

  const options = [
    {
      value: null,
      label: t('account.position.automatic'),
      description: t('account.position.automaticDescription', {
        position: t(`skills.positions.${getPlayerPosition(player)}`),
        source: t(`account.position.sources.${automaticSource}`),
      }),
    },
    ...POSITIONS.map((value) => ({
      value,
      label: t(`skills.positions.${value}`),
      description: t('account.position.rating', {
        rating: Math.round(getPositionRating(player, value)),
      }),
    })),
  ];

  return (
    <Card
      title={t('account.position.title')}
      testID="position-card"
      accessory={
        <CardLink
          label={t('account.position.change')}
          isDisabled={!isOnline || save.isPending}
          onPress={() => setIsOpen(true)}
          testID="change-position"
        />
      }
    >
      <ListRow
        leading={<PositionBadge position={position} />}
        title={t(`skills.positions.${position}`)}
        subtitle={t(`account.position.sources.${settings.position ? 'chosen' : automaticSource}`)}
      />
      <OptionSheet
        title={t('account.position.title')}
        options={options}
        value={settings.position}
        onChange={(value) => save.run({ position: value })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </Card>
  );
}
