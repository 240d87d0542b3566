import { DAILY_REWARDED_AD_LIMIT, REWARDED_AD_CREDITS, type Balance } from '@cytally/domain';
import dayjs from 'dayjs';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import { useStore } from 'zustand';
import { Badge, formatDay, ListGroup, ListRow, Notice, useToast } from '@/components';
import type { AvailableAdService } from '@/services/ad-service';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/use-is-online';
import { useCreditQueues } from '../CreditProvider';
import { formatCreditCount } from '../format-credits';
import type { RewardQueue } from '../reward-queue';
import { useOfferMutation } from '../use-offer-mutation';

interface RewardedAdCardProps {
  userId: string;
  balance: Balance;
}

interface AdOfferProps extends RewardedAdCardProps {
  ads: AvailableAdService;
  rewardQueue: RewardQueue;
}

const TITLE = 'Watch an ad';

/** Not a disabled button, whose dimming would make the reason hard to read. */
function DisabledAdRow({ reason }: { reason: string }) {
  return (
    <ListGroup>
      <ListRow icon={CirclePlay} color="neutral" title={TITLE} subtitle={reason} />
    </ListGroup>
  );
}

function AdOffer({ userId, balance, ads, rewardQueue }: AdOfferProps) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const unclaimedCount = useStore(
    rewardQueue.store,
    (state) => state.tokensByUser[userId]?.length ?? 0,
  );
  const adMutation = useOfferMutation('ad', async () => {
    const result = await ads.showRewardedAd(userId);
    if (result.status === 'earned') await rewardQueue.addReward(userId, result.rewardToken);
    else showToast('The ad was closed early, so no credit was added', 'neutral');
  });
  const adsLeft = Math.max(0, balance.rewardedAdsLeft - unclaimedCount);
  const expiryDay = formatDay(balance.nextRefillAt);
  const resetTime = dayjs(balance.rewardedAdsResetAt).format('HH:mm');

  let disabledReason: string | null = null;
  if (!isOnline) disabledReason = 'Needs a connection';
  else if (adsLeft === 0 && !adMutation.isPending)
    disabledReason = `All ${DAILY_REWARDED_AD_LIMIT} watched today. More at ${resetTime}.`;

  return (
    <>
      {disabledReason ? (
        <DisabledAdRow reason={disabledReason} />
      ) : (
        <ListGroup>
          <ListRow
            icon={CirclePlay}
            title={TITLE}
            subtitle={`${adsLeft} of ${DAILY_REWARDED_AD_LIMIT} left today\nCredit expires ${expiryDay}`}
            trailing={<Badge label={`+${formatCreditCount(REWARDED_AD_CREDITS)}`} tone="accent" />}
            hasChevron={false}
            disabled={adMutation.isPending}
            onPress={adMutation.startOffer}
          />
        </ListGroup>
      )}
      {adMutation.isError && (
        <Notice tone="error" message="No ad could be shown. Try again in a moment." />
      )}
      {unclaimedCount > 0 && !adMutation.isPending && (
        <Notice
          tone="warning"
          icon={Clock}
          title={`${formatCreditCount(unclaimedCount * REWARDED_AD_CREDITS)} earned`}
          message="Your reward is saved, and is added as soon as the server can be reached."
        />
      )}
    </>
  );
}

export function RewardedAdCard(props: RewardedAdCardProps) {
  const { ads } = useServices();
  const { rewardQueue } = useCreditQueues();
  if (!ads.isAvailable || !rewardQueue)
    return <DisabledAdRow reason="Ads are not available in this version" />;
  if (!props.balance.availability.rewardedAds)
    return <DisabledAdRow reason="Ad rewards are not available at the moment" />;
  return <AdOffer {...props} ads={ads} rewardQueue={rewardQueue} />;
}
