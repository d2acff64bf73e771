import AppText from '../../components/AppText';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import RecoveryCodeCard from './RecoveryCodeCard';
import RestoreForm from './RestoreForm';

const MoveAccountScreen = () => (
  <Screen>
    <StackHeader title="Move to a new phone" />
    <ScrollContent>
      <AppText color="textMuted">
        There's no email or password here. This code is the only way back to your list, so keep it
        somewhere safe.
      </AppText>
      <RecoveryCodeCard />
      <Section label="Already have a code?">
        <RestoreForm buttonVariant="secondary" />
      </Section>
    </ScrollContent>
  </Screen>
);

export default MoveAccountScreen;
