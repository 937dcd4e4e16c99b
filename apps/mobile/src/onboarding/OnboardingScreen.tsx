import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useCached } from '../api/resource';
import { Button, ProgressBar, Screen, Scroll, Text } from '../components';
import { askForNotifications } from '../notifications/permission';
import { signOut } from '../settings/accountActions';
import { isValid, problemsOf } from '../show/draft';
import { FormatCard } from '../show/FormatCard';
import { LengthCard } from '../show/LengthCard';
import { ScheduleCard } from '../show/ScheduleCard';
import { saveShow } from '../show/save';
import { VoicesCard } from '../show/VoicesCard';
import { sources } from '../sources/data';
import { OpmlButtons } from '../sources/opml/OpmlButtons';
import { SPACE } from '../theme';
import { PacksStep } from './PacksStep';
import { setShow, setStep, useOnboarding } from './progress';

const STEPS = [
  {
    title: 'What do you read?',
    hint: 'Bring your feeds from another reader, or pick a pack or two. You can add more later.',
  },
  { title: 'Who tells it?', hint: 'Choose how your show sounds. Every voice has a preview.' },
  { title: 'When do you listen?', hint: 'A new episode will be waiting at this time.' },
];

export function OnboardingScreen() {
  const { step, show } = useOnboarding();
  const [isSaving, setSaving] = useState(false);
  const hasSources = (useCached(sources) ?? []).length > 0;
  const back = () => setStep(step - 1);
  const next = () => setStep(step + 1);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === 1) return;
      return BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(step - 1);
        return true;
      }).remove;
    }, [step]),
  );

  async function finish() {
    setSaving(true);
    await saveShow(show).finally(() => setSaving(false));
    void askForNotifications();
  }

  const { cohostVoice, guestPool } = problemsOf(show);
  const footer = {
    1: hasSources ? (
      <Button label="Continue" onPress={next} />
    ) : (
      <Button kind="secondary" label="Skip for now" onPress={next} />
    ),
    2: <Button label="Continue" disabled={Boolean(cohostVoice ?? guestPool)} onPress={next} />,
    3: <Button label="Finish" disabled={!isValid(show)} onPress={finish} />,
  }[step];
  // A change made now would be shown, and then not be saved.
  const card = { show, onChange: isSaving ? () => {} : setShow };
  return (
    <Screen
      title={`Step ${step} of ${STEPS.length}`}
      leading={step > 1 ? 'back' : undefined}
      onLeave={back}
      actions={<Button kind="plain" label="Sign out" onPress={signOut} />}
      banners={<ProgressBar label="Setting up" fraction={step / STEPS.length} />}
      footer={footer}
    >
      <Scroll key={step}>
        <View style={styles.intro}>
          <Text role="heading" variant="screenTitle">
            {STEPS[step - 1]?.title}
          </Text>
          <Text variant="reading" color="inkSoft">
            {STEPS[step - 1]?.hint}
          </Text>
        </View>
        {step === 1 && <OpmlButtons />}
        {step === 1 && <PacksStep />}
        {step === 2 && <FormatCard {...card} />}
        {step === 2 && <VoicesCard {...card} />}
        {step === 3 && <LengthCard {...card} />}
        {step === 3 && <ScheduleCard {...card} />}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACE.xs, paddingTop: SPACE.sm },
});
