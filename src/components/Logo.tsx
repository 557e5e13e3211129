import {Icon} from './Icon';
import {SegmentedRing} from './SegmentedRing';

export const Logo = ({size}: {size: number}) => (
  <SegmentedRing
    size={size}
    strokeWidth={size * 0.12}
    segments={['ringCounted', 'ringCounted', 'ringCounted', null]}
    trackColor="onDarkTrack">
    <Icon name="water" color="onDark" size={size * 0.48} />
  </SegmentedRing>
);
