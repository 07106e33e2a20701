import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark/BrandMark';
import { Button } from '../../components/Button/Button';
import { Row } from '../../components/Layout/Layout';
import { PhotoAccessNotice } from '../../components/PhotoAccessNotice/PhotoAccessNotice';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { useRunThunk } from '../../hooks/useRunThunk';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';
import { requestPermission } from '../../store/device/deviceThunks';
import { saveSettings } from '../../store/settings/saveSettings';
import { useTextLayout } from '../../theme/useTextLayout';
import {
  ExtractionIllustration,
  PrivacyIllustration,
  ReviewIllustration,
} from './components/Illustrations';
import { useStyles } from './OnboardingScreen.styles';

/** In a shorter window, an illustration would push the privacy note out of view. */
const MIN_ILLUSTRATED_HEIGHT = 620;

const getPanels = (modelProviderName: string) => [
  {
    title: 'Turn screenshots into plans',
    text: 'Snapsprig reads each screenshot and finds the dates, places and to-dos. You choose what goes in your calendar.',
    illustration: <ExtractionIllustration />,
  },
  {
    title: 'Clear a week in one sitting',
    text: 'Approve events, set reminders and skim the rest in one feed. Later, find any screenshot by what it said.',
    illustration: <ReviewIllustration />,
  },
  {
    title: 'Your library stays on your phone',
    text: `Screenshots you pick are sent through Snapsprig's relay to ${modelProviderName} to be read by AI. The relay keeps nothing. There is no account and no tracking.`,
    illustration: <PrivacyIllustration />,
  },
];

export function OnboardingScreen({
  navigation,
}: StackScreenProps<'Onboarding'>) {
  const styles = useStyles();
  const runThunk = useRunThunk();
  const { width, height } = useWindowDimensions();
  const hasIllustrations =
    height / useTextLayout().fontScale >= MIN_ILLUSTRATED_HEIGHT;
  const panels = getPanels(useServices().legalInfo.modelProviderName);
  const pagerRef = useRef<ScrollView>(null);
  const [panelIndex, setPanelIndex] = useState(0);
  const [isAccessRestricted, setIsAccessRestricted] = useState(false);
  const lastIndex = panels.length - 1;

  const showPanel = (index: number) => {
    setPanelIndex(index);
    pagerRef.current?.scrollTo({ x: index * width, animated: false });
  };
  const finishOnboarding = async () => {
    await runThunk(saveSettings({ onboarded: true }));
    navigation.replace('Tabs');
  };
  const requestAccess = async () => {
    if ((await runThunk(requestPermission('photos'))) === 'granted')
      await finishOnboarding();
    else setIsAccessRestricted(true);
  };
  const lastAction = isAccessRestricted
    ? { label: 'Continue', onPress: finishOnboarding }
    : { label: 'Allow Photos', onPress: requestAccess };

  const header = (
    <Row gutters wrap spread gap={0} style={styles.header}>
      <Row gap={8}>
        <BrandMark size={40} />
        <Text variant="section">Snapsprig</Text>
      </Row>
      {panelIndex < lastIndex && (
        <Button
          label="Skip"
          variant="subtle"
          onPress={() => showPanel(lastIndex)}
        />
      )}
    </Row>
  );
  const footer = (
    <>
      <Row aria-hidden gap={6} style={styles.dots}>
        {panels.map(({ title }, index) => (
          <View
            key={title}
            style={[styles.dot, index === panelIndex && styles.currentDot]}
          />
        ))}
      </Row>
      {panelIndex < lastIndex ? (
        <Button
          isLarge
          label="Next"
          onPress={() => showPanel(panelIndex + 1)}
        />
      ) : (
        <Button isLarge {...lastAction} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPanelIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {panels.map(({ title, text, illustration }, index) => (
          <View
            key={title}
            aria-hidden={index !== panelIndex}
            style={[styles.page, { width }]}
          >
            <ScrollView
              tabIndex={index === panelIndex ? 0 : -1}
              contentContainerStyle={styles.panel}
            >
              {index === lastIndex && isAccessRestricted && (
                <PhotoAccessNotice />
              )}
              {hasIllustrations && (
                <View aria-hidden style={styles.illustration}>
                  {illustration}
                </View>
              )}
              <View style={styles.copy}>
                <Text role="heading" variant="title" style={styles.title}>
                  {title}
                </Text>
                <Text variant="lead" color="secondaryText">
                  {text}
                </Text>
              </View>
            </ScrollView>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
