import { useAction } from '../../hooks/useAction';
import { useResendMailMutation } from '../../store/mail';
import Banner from '../Banner';

/** Why a mail finally failed, with Resend. */
export default function ResendNotice({ mail, style }) {
  const [resend] = useResendMailMutation();
  const { run, error } = useAction(() => resend(mail.id).unwrap());
  return (
    <Banner
      style={style}
      tone="error"
      title="This email could not be sent"
      message={error?.message ?? mail.last_error}
      action={{ title: 'Resend', onPress: run }}
    />
  );
}
