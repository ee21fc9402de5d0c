import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { Passage } from '@/api';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './TicketRowContent.styles';

/** Inline text with a highlighted match. It inherits the font of the AppText around it. */
export function PassageText({ before, match, after }: Passage): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <>
      {before}
      <Text style={styles.match}>{match}</Text>
      {after}
    </>
  );
}
