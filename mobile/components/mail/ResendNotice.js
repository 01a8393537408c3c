import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useResendMailMutation } from '../../store/mail';
import { space } from '../../theme';
import Banner from '../Banner';
import Button from '../Button';

/** Why a mail finally failed, with Resend beneath, since a mail server's answer needs the whole width. */
export default function ResendNotice({ mail, style }) {
  const [resend] = useResendMailMutation();
  const { run, error } = useAction(() => resend(mail.id).unwrap());
  return (
    <View style={[styles.notice, style]}>
      <Banner tone="error" title="This email could not be sent" message={error?.message ?? mail.last_error} />
      <Button title="Resend" icon="refresh" variant="secondary" compact onPress={run} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm },
});
