import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';
import { Badge } from './Badge';
import { Leg } from './Leg';
import { StopCard } from './StopCard';

export const TimelineRow = memo(function TimelineRow({
  number,
  leg,
  mode,
  earliest,
  card,
  first,
  last,
  actions,
  onMenu,
}) {
  const travels = leg?.km > 0;
  return (
    <View testID="plan-stop">
      {(travels || !first) && (
        <View style={styles.step}>
          <View style={styles.rail}>
            <View style={styles.line} />
          </View>
          <View style={[layout.row, styles.leg]}>
            {travels && (
              <Leg
                leg={leg}
                id={card.id}
                day={card.day}
                time={card.time}
                earliest={earliest}
                chosen={mode}
                actions={actions}
              />
            )}
          </View>
        </View>
      )}
      <View style={styles.step}>
        <View style={styles.rail}>
          <View style={[styles.lineAbove, first && !travels && styles.unseen]} />
          <Badge number={number} />
          <View style={[styles.line, last && styles.unseen]} />
        </View>
        <StopCard card={card} actions={actions} onMenu={onMenu} />
      </View>
    </View>
  );
});
