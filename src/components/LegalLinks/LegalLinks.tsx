import { Linking } from 'react-native';
import { useRunThunk } from '../../hooks/useRunThunk';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button/Button';
import { Row } from '../Layout/Layout';

export function LegalLinks() {
  const runThunk = useRunThunk();
  const { termsUrl, privacyUrl } = useServices().legalInfo;
  const openUrl = (url: string) => runThunk(() => Linking.openURL(url));
  return (
    <Row wrap gap={0} style={{ justifyContent: 'space-evenly' }}>
      <Button
        role="link"
        label="Terms of use"
        variant="link"
        onPress={() => openUrl(termsUrl)}
      />
      <Button
        role="link"
        label="Privacy policy"
        variant="link"
        onPress={() => openUrl(privacyUrl)}
      />
    </Row>
  );
}
