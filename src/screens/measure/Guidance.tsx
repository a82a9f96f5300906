import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { useLinkState, useSelection } from '../../hooks/useMeasuring';
import { useServices } from '../../hooks/useServices';

/** What to know or do next, below the item box. */
export function Guidance() {
  const { selection } = useServices().measuring;
  const { items, item, round } = useSelection();
  const caution = useLinkState((link) => link.caution);
  const failedId = round.toRecheck.filter((id) => id !== item?.id).at(-1);
  const failed = items.find(({ id }) => id === failedId);
  return (
    <>
      <Words kind="small" tone="muted" className="text-center">
        Insert the probe at least ¼ inch (6 mm)
      </Words>
      {!!caution && <Notice look="caution" text={caution} />}
      {failed && (
        <Button
          look="outline"
          icon="replay"
          label={`Recheck ${failed.label}`}
          onPress={() => selection.recheck(failed.id)}
        />
      )}
    </>
  );
}
