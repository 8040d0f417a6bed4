import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../functions/domain/limits.js';
import { Banner, Button, Column, IconButton, TextField } from '../../components';
import { getErrorMessage } from '../../lib/errors';
import { useSession } from './useSession';

export function SignInForm() {
  const { t } = useTranslation();
  const signIn = useSession((state) => state.signIn);
  const hasExpired = useSession((state) => state.hasExpired);
  const passwordRef = useRef(null);
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  const isUsernameMissing = username.trim() === '';
  const isPasswordMissing = password === '';

  async function submitForm() {
    setHasSubmitted(true);
    if (isPending || isUsernameMissing || isPasswordMissing) return;
    setIsPending(true);
    setError(null);
    await signIn({ username: username.trim(), password }).catch(setError);
    setIsPending(false);
  }

  return (
    <Column gap="lg">
      {hasExpired && !error && <Banner message={t('errors.game_session_expired')} />}
      <TextField
        label={t('session.username')}
        value={username}
        onChangeText={setUsername}
        error={hasSubmitted && isUsernameMissing && t('session.usernameRequired')}
        maxLength={LIMITS.usernameLength}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
        testID="sign-in-username"
      />
      <TextField
        ref={passwordRef}
        label={t('session.password')}
        value={password}
        onChangeText={setPassword}
        error={hasSubmitted && isPasswordMissing && t('session.passwordRequired')}
        maxLength={LIMITS.passwordLength}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        testID="sign-in-password"
        accessory={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            tone="secondary"
            label={isPasswordVisible ? t('session.hidePassword') : t('session.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {error && <Banner tone="negative" message={getErrorMessage(t, error)} />}
      <Button
        label={isPending ? t('session.signingIn') : t('session.signIn')}
        isLoading={isPending}
        onPress={submitForm}
        testID="sign-in-submit"
      />
    </Column>
  );
}
