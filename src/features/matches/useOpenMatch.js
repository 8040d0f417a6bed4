import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the analysis of a played match, or of a fixture's opponent. */
export function useOpenMatch() {
  const navigation = useNavigation();
  return (match) =>
    navigation.navigate(match.status === 'played' ? 'MatchAnalysis' : 'OpponentAnalysis', {
      matchId: match.id,
    });
}
