import { Column, Row } from './Layout';
import { Text } from './Text';

/** The top of a person's screen: a large `badge` beside the name in `title`, over `subtitle`. */
export function ProfileHeading({ badge, title, subtitle }) {
  return (
    <Row gap="md">
      {badge}
      <Column flex gap="xxs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}
