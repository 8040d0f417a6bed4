import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSkillCap, SKILLS } from '../../../functions/domain/skills.js';
import { Card, Column, ProgressBar, Row, Text } from '../../components';
import { ChangePill } from '../report/ChangePill';

function SkillLine({ skill, level, delta, isKeySkill }) {
  const { t } = useTranslation();
  const name = t(`skills.names.${skill}`);
  const levelName = t(`skills.levels.${level}`);
  const cap = getSkillCap(skill);
  return (
    <Row gap="md">
      <Column flex gap="xs">
        <Row wrap justify="space-between" style={styles.labels}>
          <Row>
            <Text variant={isKeySkill ? 'bodyStrong' : 'body'}>{name}</Text>
            {delta ? <ChangePill delta={delta} /> : null}
          </Row>
          <Text variant="caption" tone="secondary">
            {levelName}
          </Text>
        </Row>
        <ProgressBar
          progress={level / cap}
          tone={isKeySkill ? 'accent' : 'secondary'}
          label={t('player.skillLevel', { skill: name, level, cap, levelName })}
        />
      </Column>
      <Text variant="figure" align="right" style={styles.level}>
        {level}
      </Text>
    </Row>
  );
}

/** Every skill with its level and the game's word for it. `keySkills` stand out. */
export function SkillsCard({ skills, keySkills = SKILLS, deltas = {} }) {
  const { t } = useTranslation();
  return (
    <Card title={t('player.sections.skills')}>
      {SKILLS.map((skill) => (
        <SkillLine
          key={skill}
          skill={skill}
          level={skills[skill]}
          delta={deltas[skill]}
          isKeySkill={keySkills.includes(skill)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { rowGap: 0 },
  level: { minWidth: 28, flexShrink: 0 },
});
