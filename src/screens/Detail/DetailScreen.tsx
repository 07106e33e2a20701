import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageOff from 'lucide-react-native/icons/image-off';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { StackHeader } from '../../components/Header/StackHeader';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { useScreenshot } from '../../hooks/useAppSelector';
import { useVerifyOriginal } from '../../hooks/useVerifyOriginal';
import type { StackScreenProps } from '../../navigation/routes';
import { ItemSections } from './components/ItemSections';
import { JobNotice } from './components/JobNotice';
import { KeyPoints } from './components/KeyPoints';
import { Overview } from './components/Overview';
import { useRecordMenu } from './useRecordMenu';

export function DetailScreen({ route }: StackScreenProps<'Detail'>) {
  const { screenshotId } = route.params;
  const openMenu = useRecordMenu();
  const screenshot = useScreenshot(screenshotId);
  useVerifyOriginal(screenshotId);

  if (!screenshot) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon={ImageOff}
          tone="neutral"
          title="Record deleted"
          message="This screenshot is no longer in your library."
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      header={
        <StackHeader>
          <IconButton
            icon={Ellipsis}
            label="More actions"
            onPress={() => openMenu(screenshot)}
          />
        </StackHeader>
      }
    >
      <Overview screenshot={screenshot} />
      <JobNotice screenshot={screenshot} />
      <KeyPoints keyPoints={screenshot.keyPoints} />
      <ItemSections screenshot={screenshot} />
    </Screen>
  );
}
