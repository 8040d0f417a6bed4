import { Card, Icon, Row, Text } from '../../components';

/** A titled paragraph of the About and Privacy screens. */
export function InfoCard({ icon, title, text }) {
  return (
    <Card>
      <Row gap="md">
        <Icon icon={icon} tone="accent" />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </Row>
      <Text tone="secondary">{text}</Text>
    </Card>
  );
}
