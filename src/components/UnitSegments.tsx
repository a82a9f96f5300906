import { UNITS, unitSign, type Unit } from '../domain/basics/temperature';
import { Segments } from './Segments';

const OPTIONS = UNITS.map((unit) => ({ value: unit, label: unitSign(unit) }));

export function UnitSegments(props: { label: string; value: Unit | undefined; onChange(unit: Unit): void }) {
  return <Segments options={OPTIONS} {...props} />;
}
