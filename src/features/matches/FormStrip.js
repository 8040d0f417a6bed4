import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getResult } from '../../../functions/domain/matches/fixtures.js';
import { Row, Text } from '../../components';
import { fonts, getTint } from '../../theme';
import { RESULT_TONES } from './matchText';

/** One lettered square per played match, oldest first. `size` is 'small' or 'large'. */
export function FormStrip({ matches, size = 'small' }) {
  const { t } = useTranslation();
  const results = matches.map(getResult);
  const isLarge = size === 'large';
  const label = t('matches.formLabel', {
    results: results.map((result) => t(`matches.results.${result}`)).join(', '),
  });
  if (matches.length === 0) return null;
  return (
    <Row accessible role="img" aria-label={label} gap="xs" wrap={isLarge}>
      {results.map((result, index) => (
        <View
          key={matches[index].id}
          style={[styles.square, styles[size], { backgroundColor: getTint(RESULT_TONES[result]) }]}
        >
          <Text
            variant={isLarge ? 'figureSmall' : 'small'}
            tone={RESULT_TONES[result]}
            maxFontSizeMultiplier={1}
            style={!isLarge && styles.smallLetter}
          >
            {t(`matches.resultLetters.${result}`)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 19, height: 19, borderRadius: 6 },
  large: { width: 32, height: 32, borderRadius: 10 },
  smallLetter: { fontFamily: fonts.bold, fontSize: 10 },
});
