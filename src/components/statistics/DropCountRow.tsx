import type { Schemas } from '../../api/types';
import { useFormat } from '../../libs/format';
import { DropKindTile } from '../DropKindIcon';
import { BarRow } from './BarRow';

interface DropCountRowProps {
  drop: Schemas['DropCount'];
  /** The count that fills the bar. */
  maxCount?: number;
}

export function DropCountRow({ drop, maxCount }: DropCountRowProps) {
  const { formatNumber } = useFormat();
  return (
    <BarRow
      label={drop.title}
      value={formatNumber(drop.count)}
      fraction={maxCount ? drop.count / maxCount : 0}
      leading={<DropKindTile kind={drop.kind} size={36} />}
    />
  );
}
