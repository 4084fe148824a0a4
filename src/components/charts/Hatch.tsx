import { useId, type ReactElement } from 'react';
import { Path, Pattern } from 'react-native-svg';

/** Ids are shared by every drawing on a web page, and React's own hold characters that `url(#…)` does not take. */
export function usePatternId(): string {
  return `hatch${useId().replace(/\W/g, '')}`;
}

/** The stripes that mark an amount as expected or estimated, so that colour alone never has to. */
export function Hatch({ id, color }: { id: string; color: string }): ReactElement {
  return (
    <Pattern id={id} width={5} height={5} patternUnits="userSpaceOnUse">
      <Path d="M-1 1L1 -1M0 5L5 0M4 6L6 4" stroke={color} strokeOpacity={0.6} />
    </Pattern>
  );
}
