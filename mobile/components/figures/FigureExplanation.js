import { colors } from '../../theme';
import Banner from '../Banner';
import DetailRow from '../DetailRow';
import Dialog from '../Dialog';
import Text from '../Text';
import { FIGURES, NO_DATA, writeFigure } from './catalogue';

export default function FigureExplanation({ figures, name, onClose }) {
  const { label, method, parts = [], whyUnknown } = FIGURES[name];
  const value = writeFigure(figures, name);
  return (
    <Dialog title={label} onClose={onClose}>
      {value === NO_DATA ? (
        <Banner title={NO_DATA} message={whyUnknown(figures)} />
      ) : (
        <Text variant="plate" color={colors.brand} style={{ letterSpacing: 0 }}>
          {value}
        </Text>
      )}
      <Text>{method}</Text>
      {parts.map((part) => (
        <DetailRow key={part} label={FIGURES[part].label} value={writeFigure(figures, part)} />
      ))}
    </Dialog>
  );
}
