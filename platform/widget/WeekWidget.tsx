'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type { widgetFace } from '@/rowing/widget';
import { dotted, spoken } from '@/rowing/wording';
import { color, corner, font, space, typeface } from '@/theme';

/** The library calls this as a plain function, so it has no hooks and is not compiled. */
export function WeekWidget({ eyebrow, headline, progress }: ReturnType<typeof widgetFace>) {
  const quiet = { color: color.muted, fontFamily: font.semibold, fontSize: typeface.tiny.fontSize };
  const bar = { height: space.sm, borderRadius: space.xs };
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spoken(dotted(eyebrow, headline, progress?.line))}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: space.md,
        borderRadius: corner.lg,
        backgroundColor: color.card,
      }}
    >
      <TextWidget text={eyebrow.toUpperCase()} style={quiet} />
      <TextWidget
        text={headline}
        style={{ ...quiet, color: color.text, fontSize: typeface.large.fontSize }}
      />
      {progress && (
        <FlexWidget
          style={{
            ...bar,
            width: 'match_parent',
            flexDirection: 'row',
            marginVertical: space.sm,
            backgroundColor: color.border,
          }}
        >
          <FlexWidget
            style={{ ...bar, width: 0, flex: progress.filled, backgroundColor: color.accent }}
          />
          <FlexWidget style={{ ...bar, width: 0, flex: 100 - progress.filled }} />
        </FlexWidget>
      )}
      {progress && <TextWidget text={progress.line} style={quiet} />}
    </FlexWidget>
  );
}
