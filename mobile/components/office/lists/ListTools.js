import Button from '../../Button';
import SearchField from '../SearchField';
import Toolbar from '../Toolbar';

export default function ListTools({ searchLabel, search, onSearch, onImport }) {
  return (
    <Toolbar>
      <SearchField label={searchLabel} value={search} onSearch={onSearch} />
      <Button compact variant="secondary" title="Import" icon="cloud-upload-outline" onPress={onImport} />
    </Toolbar>
  );
}
