import { TRIAL_DAYS } from '@bluebell/functions/domain/business/newBusiness';
import { useState } from 'react';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import useInjected from '../../hooks/useInjected';
import useIsWide from '../../hooks/useIsWide';
import AuthPage from './AuthPage';
import BENEFITS from './benefits';
import SignInCodeForm from './SignInCodeForm';
import SignInEmailForm from './SignInEmailForm';

export default function SignInScreen() {
  const isWide = useIsWide();
  const { SignInFooter } = useInjected();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  if (isCodeSent) {
    return (
      <AuthPage title="Check your e-mail" subtitle={`We sent a six-digit code to ${email}.`}>
        <SignInCodeForm email={email} onBack={() => setProgress({ email, isCodeSent: false })} />
      </AuthPage>
    );
  }

  return (
    <AuthPage title="Sign in or sign up" subtitle={`No password needed. Try it free for ${TRIAL_DAYS} days.`}>
      <SignInEmailForm
        initialEmail={email}
        onCodeSent={(enteredEmail) => setProgress({ email: enteredEmail, isCodeSent: true })}
      />
      {SignInFooter && <SignInFooter />}
      {!isWide && (
        <ListCard>
          {BENEFITS.map((benefit) => (
            <ListRow key={benefit.title} {...benefit} />
          ))}
        </ListCard>
      )}
    </AuthPage>
  );
}
