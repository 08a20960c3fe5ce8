import { credentials, registration } from '@chapter/domain/accounts/schema';
import { useState } from 'react';
import { useClient } from '@/data/hooks';
import { heldLink } from '@/navigation/held-link';
import { Button } from '@/ui/Button';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Inline } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { SocialSignIn } from '../identities/SocialSignIn';
import { Entrance } from './Entrance';

const SIGN_IN = {
  title: 'Welcome back',
  subtitle: 'Sign in to your chapter.',
  submit: 'Sign in',
  question: 'New here?',
  other: 'Create an account',
};

const SIGN_UP = {
  title: 'Create your account',
  subtitle: 'Then start a chapter or join yours.',
  submit: 'Create account',
  question: 'Have an account?',
  other: 'Sign in',
};

/** One form for signing in and signing up, so that switching keeps what was typed. */
export function SignIn() {
  const client = useClient();
  const [invited] = useState(() => heldLink()?.name === 'Join');
  const [isNew, setIsNew] = useState(invited);
  const words = isNew ? SIGN_UP : SIGN_IN;
  const form = useForm({
    schema: isNew ? registration : credentials,
    initialValues: { displayName: '', email: '', password: '' },
    onSubmit: (typed) =>
      isNew ? client.register(registration.parse(typed)) : client.signIn(typed),
  });

  function switchOver() {
    setIsNew(!isNew);
    form.resetForm({ values: form.values });
  }

  return (
    <Form form={form}>
      <Entrance
        title={words.title}
        subtitle={words.subtitle}
        footer={
          <Inline wrap gap="none" justify="center">
            <Text variant="secondary">{words.question}</Text>
            <Button label={words.other} variant="quiet" small onPress={switchOver} />
          </Inline>
        }
      >
        {invited && (
          <Notice
            icon="mail-open"
            message="You're invited. Your code is saved for the next step."
          />
        )}
        {isNew && (
          <TextField
            name="displayName"
            label="Your name"
            kind="name"
            icon="person-outline"
            autoComplete="name"
          />
        )}
        {/* Return moves through fields in the order they mounted, so these follow the name anew. */}
        <TextField
          key={`email ${isNew}`}
          name="email"
          label="Email"
          kind="email"
          icon="mail-outline"
          autoComplete="email"
        />
        <TextField
          key={`password ${isNew}`}
          name="password"
          label="Password"
          kind={isNew ? 'newPassword' : 'password'}
          icon="lock-closed-outline"
          hint={isNew ? 'At least 8 characters' : undefined}
        />
        <SubmitButton label={words.submit} icon="arrow-forward" grow={false} />
        <SocialSignIn />
      </Entrance>
    </Form>
  );
}
