import History from 'lucide-react-native/icons/history';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';

/** The icon and tone of each source of an estimate. */
export const SOURCE_LOOKS = {
  own: { icon: History, tone: 'positive' },
  community: { icon: Users, tone: 'violet' },
  default: { icon: UserRound, tone: 'secondary' },
};
