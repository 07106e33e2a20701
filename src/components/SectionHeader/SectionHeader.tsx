import { Button, type ButtonProps } from '../Button/Button';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

interface SectionHeaderProps {
  title: string;
  action: ButtonProps;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row wrap spread gap={4}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Button variant="link" {...action} />
    </Row>
  );
}
