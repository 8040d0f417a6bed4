import { Icon, Row, Text } from '../../components';

/** One consequence of a choice, marked by an icon. */
export function Fact({ icon, tone = 'secondary', text }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon icon={icon} tone={tone} size="iconSmall" />
      <Text variant="caption" tone="secondary">
        {text}
      </Text>
    </Row>
  );
}
