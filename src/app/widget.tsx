import { ProScreen } from '@/components/pro/ProGate';
import { WidgetPreview } from '@/components/settings/WidgetPreview';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Headings';
import { ScreenScroll } from '@/components/ui/Screen';
import { Steps } from '@/components/ui/Steps';
import { useLogbook } from '@/hooks/useLogbook';

export default function WidgetRoute() {
  const { steps } = useLogbook().services.widget;
  return (
    <ProScreen title="Widget">
      <ScreenScroll>
        <WidgetPreview />
        <Steps title="Add it to your home screen" steps={steps} />
        <Button label="Done" onPress={goBack} />
      </ScreenScroll>
    </ProScreen>
  );
}
