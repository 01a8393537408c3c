import { StyleSheet } from 'react-native';
import { pickImage } from '../../../device/files';
import { useAction } from '../../../hooks/useAction';
import { useRemoveLogoMutation, useUploadLogoMutation } from '../../../store/office/settings';
import Button from '../../Button';
import FieldFrame from '../../form/FieldFrame';
import PrivateImage from '../../PrivateImage';
import Toolbar from '../Toolbar';

/** Unlike the fields around it, the logo is saved as soon as it is chosen. */
export default function LogoField({ url }) {
  const [uploadLogo] = useUploadLogoMutation();
  const [removeLogo] = useRemoveLogoMutation();
  const { run, error } = useAction((change) => change());

  async function choose() {
    const image = await pickImage();
    if (image) await uploadLogo(image).unwrap();
  }

  return (
    <FieldFrame label="Logo" hint="A PNG, JPEG or WebP image. It is saved at once." error={error?.message}>
      <Toolbar>
        {url ? <PrivateImage url={url} label="Your logo" resizeMode="contain" style={styles.logo} /> : null}
        <Button compact variant="secondary" title={url ? 'Change logo' : 'Choose logo'} onPress={() => run(choose)} />
        {url ? (
          <Button compact variant="danger" title="Remove logo" onPress={() => run(() => removeLogo().unwrap())} />
        ) : null}
      </Toolbar>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  logo: { width: 96, height: 56 },
});
