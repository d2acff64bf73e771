import Card from '../components/Card';
import IconBullet from '../components/IconBullet';
import Screen from '../components/layout/Screen';
import ScrollContent from '../components/layout/ScrollContent';
import Section from '../components/layout/Section';
import StackHeader from '../components/layout/StackHeader';
import { useServices } from '../hooks/useServices';

const RulesScreen = () => {
  const { supportEmail } = useServices();
  return (
    <Screen>
      <StackHeader title="Rules and privacy" />
      <ScrollContent>
        <Section label="Community rules">
          <Card>
            <IconBullet icon="eye-off-outline" title="Keep spoilers in their place">
              Spoil only the manga you're reviewing. Everyone sees your nickname, so keep spoilers
              out of it.
            </IconBullet>
            <IconBullet icon="hand-heart-outline" title="Be decent">
              No abuse, hate, sexual content, spam or piracy links.
            </IconBullet>
            <IconBullet icon="shield-account-outline" title="Reports are read">
              Operators may delete reviews or ban and delete accounts that break these rules.
            </IconBullet>
          </Card>
        </Section>
        <Section label="Privacy">
          <Card>
            <IconBullet icon="incognito" title="You're anonymous">
              We never ask for your name, email or phone number. There are no ads and no trackers.
            </IconBullet>
            <IconBullet icon="database-outline" title="What we store">
              Your nickname, list, reviews, likes, notifications and their settings, requests,
              reports and blocks, under a random account ID. If an operator deletes a review, we
              keep a fingerprint of its text so it can't be reposted.
            </IconBullet>
            <IconBullet icon="account-eye-outline" title="What others see">
              Other readers see your nickname on your reviews, and when you like theirs. Operators
              can also see your account ID and read all your reviews.
            </IconBullet>
            <IconBullet icon="web" title="Your network address">
              To limit abuse, we keep it for a few hours after you join or restore. Covers load from
              other websites, which see that address.
            </IconBullet>
            <IconBullet icon="trash-can-outline" title="It's your data">
              You can export your list or delete your account in Settings. Questions go to{' '}
              {supportEmail}.
            </IconBullet>
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default RulesScreen;
