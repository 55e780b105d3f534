import { useStore } from 'zustand';
import { Caption } from '@/components/ui/Text';
import { useToday } from '@/hooks/useLogbook';
import { widgetFace } from '@/rowing/widget';
import { dotted, formatMeters, plural } from '@/rowing/wording';
import { billing, folder, health, widget } from '../standins/inBrowser';
import { whichPhone } from '../standins/secondPhone';
import { Choice } from './Choice';

export function DeviceSwitches() {
  const { workouts, timesAsked, timesSettingsOpened } = useStore(health.state);
  const { headline, progress } = widgetFace(useStore(widget.state).snapshot, useToday());
  return (
    <>
      <Choice
        label="The store"
        store={billing.state}
        field="behaviour"
        options={['succeeds', 'cancels', 'pends', 'unreachable']}
        testID="dev-store"
      />
      <Choice
        label="The purchase"
        store={billing.state}
        field="purchase"
        options={['nothing', 'pending', 'owned', 'revoked']}
        testID="dev-purchase"
      />
      <Choice
        label="Health access"
        store={health.state}
        field="access"
        options={['granted', 'denied', 'unavailable']}
        testID="dev-health"
      />
      <Choice
        label="Health writes"
        store={health.state}
        field="writes"
        options={['succeed', 'fail']}
        testID="dev-health"
      />
      <Caption testID="dev-health-holds">
        {dotted(
          plural(workouts.length, 'workout'),
          `asked ${timesAsked}`,
          `settings opened ${timesSettingsOpened}`,
        )}
        {workouts
          .slice(-5)
          .map(({ start, end, meters }) => `\n${formatMeters(meters)}, ${start} to ${end}`)}
      </Caption>
      <Choice
        label="Widget writes"
        store={widget.state}
        field="writes"
        options={['succeed', 'fail']}
        testID="dev-widget"
      />
      <Caption testID="dev-widget-holds">{dotted(headline, progress?.line)}</Caption>
      <Choice
        label="Network"
        store={folder.state}
        field="network"
        options={['online', 'offline']}
        testID="dev-network"
      />
      <Choice
        label="Cloud account"
        store={folder.state}
        field="account"
        options={['first', 'second', 'none']}
        testID="dev-account"
      />
      <Choice
        label="Cloud space"
        store={folder.state}
        field="space"
        options={['free', 'full']}
        testID="dev-space"
      />
      <Choice
        label="This tab's phone"
        store={whichPhone}
        field="phone"
        options={['first', 'second']}
        testID="dev-phone"
      />
    </>
  );
}
