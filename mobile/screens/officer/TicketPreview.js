import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import PrintButtons from '../../components/tickets/PrintButtons';
import QrCode from '../../components/tickets/QrCode';
import { ticketDocument } from '../../documents/ticketDocument';
import { ticketWords } from '../../documents/ticketWords';
import { selectOperator } from '../../store/reference/selectors';
import { ticketKind } from '../../store/tickets/kinds';
import { selectOwnTicket } from '../../store/tickets/selectors';
import { colors, space } from '../../theme';

function standingOf({ refused, synced }) {
  if (refused)
    return { tone: 'error', title: 'Refused by the server', message: `${refused.message} ${ticketKind.refusalAdvice}` };
  if (synced) return { tone: 'paid', title: 'Ticket issued' };
  const message = 'Print it now. It is sent by itself, and this number will always find it.';
  return { icon: 'cloud-upload-outline', title: 'Saved on this phone', message };
}

export default function TicketPreview({ navigation, route }) {
  const ticket = useSelector((state) => selectOwnTicket(state, route.params.client_uuid));
  const operator = useSelector(selectOperator);
  const words = ticket && ticketWords(ticket, operator);
  const next = { title: 'Next plate', onPress: () => navigation.navigate('Patrol') };

  if (!ticket) {
    const message =
      'A ticket stays here for three days, on the device that issued it. Its plate’s history still has it.';
    return (
      <Screen>
        <EmptyState icon="receipt-outline" title="This ticket is not on this device" message={message} action={next} />
      </Screen>
    );
  }

  // Print lies where Save was, so a second tap on Save cannot skip the printing.
  const footer = (
    <>
      <Button variant="text" {...next} />
      {ticket.refused ? null : <PrintButtons title="Print" makeDocument={() => ticketDocument(words)} />}
    </>
  );

  return (
    <Screen footer={footer}>
      <Banner {...standingOf(ticket)} />
      <Card>
        <View style={styles.centred}>
          <Text variant="section" style={styles.words}>
            {words.operator}
          </Text>
          <Text variant="plate" selectable style={[styles.words, styles.number]}>
            {words.number}
          </Text>
        </View>
        {words.lines.map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
        <View style={[styles.centred, styles.portal]}>
          <Text variant="secondary">See the photos, pay or dispute at</Text>
          <Text variant="strong" selectable style={styles.words}>
            {words.portal}
          </Text>
          <QrCode link={words.link} />
        </View>
        {words.toEnter.map(([label, value]) => (
          <DetailRow key={label} label={`${label} to enter`} value={value} />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', gap: space.xs },
  words: { maxWidth: '100%', textAlign: 'center' },
  number: { fontSize: 22, letterSpacing: 0.5 },
  portal: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});
