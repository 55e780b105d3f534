import { router } from 'expo-router';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { NavBar } from '@/components/ui/Headings';
import { Screen, ScreenScroll } from '@/components/ui/Screen';

/** For a link to something that does not exist, or a piece deleted while it was on screen. */
export function Gone({ what }: { what: 'page' | 'piece' }) {
  return (
    <Screen testID="gone">
      <NavBar title="Not found" />
      <ScreenScroll>
        <Blank
          icon="help"
          title={`This ${what} is not here`}
          detail="It was deleted, or the link is wrong."
        >
          <Button look="accent" label="Go to the Log" onPress={() => router.dismissTo('/')} />
        </Blank>
      </ScreenScroll>
    </Screen>
  );
}
